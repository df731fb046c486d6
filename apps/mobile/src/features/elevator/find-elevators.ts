import { searchKey, type Elevator } from '@emt/domain';
import { matching } from '../tasks/search';

/** Fewer elevators than this are quicker to read than to search. */
export const searchedFrom = 7;

/** By label alone: the digits of a model would match a search for an elevator's number. */
export const findElevators = <Found extends Pick<Elevator, 'label'>>(
  elevators: readonly Found[],
  query: string,
): Found[] => matching(elevators, query, ({ label }) => searchKey(label));

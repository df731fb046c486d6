import { isFrozen, type TaskFile, type TaskFileData } from '../model/task-file';
import type { Collection } from '../model/task-file-schema';
import type { Actor } from '../rules/permissions';
import type { Entity, Upsert } from '../wire/entry';
import { refuse, type Refusal } from '../wire/errors';
import type { Draft } from './draft';

/** What only the gateway can know about an entry. */
export interface Observed {
  clockSkewS?: number;
  arrivedMs?: number;
  /** The scanned codes that some elevator of any client has. */
  codesInUse?: ReadonlySet<string>;
}

export interface Rule<E extends Entity> {
  collection: Collection;
  check?(file: TaskFile, entry: Upsert<E>, actor: Actor): Refusal | null;
  apply(draft: Draft, entry: Upsert<E>, actor: Actor, observed: Observed): void;
}

export const authorship = (file: TaskFileData, actor: Actor): { by: string; late: boolean } => ({
  by: actor.id,
  late: isFrozen(file),
});

/** The record of an entry that is stored as it was sent. */
export const recordOf = <Payload>(
  file: TaskFileData,
  entry: { entityId: string; payload: Payload },
  actor: Actor,
): Payload & { id: string; by: string; late: boolean } => ({
  id: entry.entityId,
  ...entry.payload,
  ...authorship(file, actor),
});

export const checkElevator = (file: TaskFileData, elevatorId: string | null): Refusal | null =>
  elevatorId === null || file.elevatorIds.includes(elevatorId) ? null : refuse('unknown_elevator');

/** For what must not be lost when the ERP takes an elevator off the task mid-visit: any at the site will do. */
export const checkSiteElevator = (file: TaskFileData, elevatorId: string | null): Refusal | null =>
  file.elevators.some((elevator) => elevator.id === elevatorId) ? null : checkElevator(file, elevatorId);

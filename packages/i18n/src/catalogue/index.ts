import { system } from './system';
import { common } from './common';
import { failures } from './failures';
import { vocabulary } from './vocabulary';

/** Every text of the product. The Arabic, Bengali and Malayalam are model-written. */
export const catalogue = {
  ...system,
  ...vocabulary,
  ...failures,
  ...common,
};

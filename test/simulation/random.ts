import { hash } from 'node:crypto';

/** Every choice of a run comes from here, so that its seed replays it. */
export function createRandom(seed: number) {
  let draws = 0;
  const hex = () => hash('sha256', `${seed}/${draws++}`);
  const fraction = () => parseInt(hex().slice(0, 12), 16) / 16 ** 12;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,
    uuid: () => hex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Random = ReturnType<typeof createRandom>;

import { nameOf, searchKey, searchWords, taskElevators, type TaskFile } from '@emt/domain';

/** A file keeps its identity until it changes, so its key is worked out once and not at each letter typed. */
const keys = new WeakMap<TaskFile, string>();

export function taskSearchKey(file: TaskFile): string {
  const { name, address, contractNo } = file.client;
  const key =
    keys.get(file) ??
    searchKey(
      [
        file.id,
        name,
        address,
        contractNo,
        nameOf(file, file.assigneeId),
        ...taskElevators(file).map(({ label }) => label),
      ].join(' '),
    );
  keys.set(file, key);
  return key;
}

/** The items whose search key holds every word of the query. */
export function matching<Item>(items: readonly Item[], query: string, keyOf: (item: Item) => string): Item[] {
  const words = searchWords(query);
  return items.filter((item) => words.every((word) => keyOf(item).includes(word)));
}

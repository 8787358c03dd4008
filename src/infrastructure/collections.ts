/** Replaces the record with the same id, or appends `record` if there is none. */
export function upsertById<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeById<T extends { id: string }>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

export type Run<Item, Key> = { key: Key; items: [Item, ...Item[]] };

/** Splits `items` into runs of adjacent items that have the same key. */
export function groupIntoRuns<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Run<Item, Key>[] {
  const runs: Run<Item, Key>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.key === key) lastRun.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}

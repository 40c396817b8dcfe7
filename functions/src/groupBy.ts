export type Group<Item> = [Item, ...Item[]];

/** Returns the groups of `items` that have the same key. Node 20 lacks `Map.groupBy`. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

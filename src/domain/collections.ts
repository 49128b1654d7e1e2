/** Replaces the item whose `key` field equals that of `item`, or appends `item`. */
export function upsertItem<Item>(items: Item[], item: Item, key: keyof Item): Item[] {
  return items.some((other) => other[key] === item[key])
    ? items.map((other) => (other[key] === item[key] ? item : other))
    : [...items, item];
}

/** Compares JSON values whose keys have the same order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Hermes has no Map.groupBy. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexById = (items) => new Map(items.map((item) => [item.id, item]));

export const unique = (items) => [...new Set(items)];

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** A sorted copy, lowest rank first. Ties keep their order. */
export function sortBy(items, rankOf) {
  // Most of the thousands of lists that describe a house are this short.
  if (items.length < 2) return [...items];
  return items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ item }) => item);
}

export const toggled = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Compares by code unit, which orders ISO timestamps and UUIDs as the server does. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function indexById<T extends { id: string }>(
  records: readonly T[],
): Map<string, T> {
  const recordsById = new Map<string, T>();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

export function getById<T>(recordsById: ReadonlyMap<string, T>, id: string): T {
  const record = recordsById.get(id);
  if (record === undefined) {
    throw new RangeError(`No record has id ${id}`);
  }
  return record;
}

export function groupByKey<T, Key>(
  values: readonly T[],
  getKey: (value: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}

/** Returns `items` without `item` if it is present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function splitIntoBatches<T>(
  values: readonly T[],
  batchSize: number,
): T[][] {
  const batches: T[][] = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}

/** Returns the first `count` values of a stable sort, without sorting the other values. */
export function takeSmallest<T>(
  values: readonly T[],
  count: number,
  compare: (left: T, right: T) => number,
): T[] {
  const smallest: T[] = [];
  for (const value of values) {
    let index = smallest.length;
    while (index > 0 && compare(value, smallest[index - 1] as T) < 0) {
      index -= 1;
    }
    if (index < count) {
      smallest.splice(index, 0, value);
      smallest.length = Math.min(smallest.length, count);
    }
  }
  return smallest;
}

/**
 * Returns a new read-only object that reads through to `map`. React detects a change by identity,
 * so a map that is updated in place is published as a new view: O(1), where a copy is O(size).
 */
export function createMapView<Key, Value>(
  map: ReadonlyMap<Key, Value>,
): ReadonlyMap<Key, Value> {
  return {
    get size() {
      return map.size;
    },
    get: key => map.get(key),
    has: key => map.has(key),
    forEach: callback => map.forEach(callback),
    keys: () => map.keys(),
    values: () => map.values(),
    entries: () => map.entries(),
    [Symbol.iterator]: () => map.entries(),
  };
}

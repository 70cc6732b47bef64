/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Value, Key>(values: Iterable<Value>, getKey: (value: Value) => Key): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function sumBy<Value>(values: readonly Value[], getNumber: (value: Value) => number): number {
  return values.reduce((total, value) => total + getNumber(value), 0);
}

export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

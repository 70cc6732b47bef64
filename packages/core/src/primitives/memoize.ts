/** Returns a getter that calls `create` on first use and caches the result, so that start-up builds no index. */
export function createLazyGetter<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

const DEFAULT_MAX_CACHE_SIZE = 5000;

/** Returns `compute` with a cache of its results, which is cleared when it holds `maxCacheSize` entries. */
export function memoizeByText<Value extends NonNullable<unknown>>(
  compute: (text: string) => Value,
  maxCacheSize = DEFAULT_MAX_CACHE_SIZE,
): (text: string) => Value {
  const valueByText = new Map<string, Value>();
  return (text) => {
    let value = valueByText.get(text);
    if (value === undefined) {
      value = compute(text);
      if (valueByText.size >= maxCacheSize) valueByText.clear();
      valueByText.set(text, value);
    }
    return value;
  };
}

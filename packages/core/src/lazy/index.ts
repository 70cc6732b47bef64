/** Returns a getter that calls `create` on first use and caches the result, so that start-up builds no index. */
export function createLazyGetter<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

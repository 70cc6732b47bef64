/** The callable protocol encodes `undefined` as `null`, which an optional field of a contract refuses. */
export function omitUndefined(payload: object): unknown {
  return JSON.parse(JSON.stringify(payload));
}

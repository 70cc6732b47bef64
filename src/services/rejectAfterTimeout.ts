/** Rejects with the result of `createError` unless `request` settles within `timeoutMs`. The request is not cancelled. */
export function rejectAfterTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  createError: () => Error = () => new Error(`the request exceeded timeoutMs ${timeoutMs}`),
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

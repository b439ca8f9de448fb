class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects after `timeoutMs`. Native recognition cannot be cancelled, so a late result is only ignored. */
export function withTimeout<T>(task: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`Task exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects after `timeoutMs`. Native work cannot be cancelled, so a late result is only ignored. */
export function withTimeout<T>(
  task: Promise<T>,
  timeoutMs: number,
  message = `Task exceeded timeoutMs=${timeoutMs}`,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(message)), timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

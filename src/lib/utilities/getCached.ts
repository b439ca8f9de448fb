/** A Map or a WeakMap. */
interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** The value under `key`, which `createValue` supplies on the first call. */
export function getCached<Key, Value>(cache: Cache<Key, Value>, key: Key, createValue: () => Value): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}

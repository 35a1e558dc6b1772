interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Caches `compute` by its argument. Only a WeakMap as `cache` evicts. An undefined result is recomputed. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  cache: NoInfer<Cache<Key, Value>> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

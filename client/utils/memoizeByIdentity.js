/** Caches `compute(object)` for as long as `object` is alive. Suits the store's immutable collections. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();

  return function getResult(object) {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}

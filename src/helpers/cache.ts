/**
 * Returns a lookup that calls `computeValue` only for a key that it does not
 * hold. Beyond `maxEntryCount` entries, it evicts the oldest.
 */
export const createBoundedCache = <Key, Value extends object>(
  maxEntryCount: number,
) => {
  const entries = new Map<Key, Value>();

  return (key: Key, computeValue: (key: Key) => Value): Value => {
    const cachedValue = entries.get(key);
    if (cachedValue) return cachedValue;

    const value = computeValue(key);
    entries.set(key, value);
    if (entries.size > maxEntryCount) {
      const oldest = entries.keys().next();
      if (!oldest.done) entries.delete(oldest.value);
    }
    return value;
  };
};

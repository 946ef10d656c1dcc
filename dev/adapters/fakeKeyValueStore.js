/**
 * An in-memory `keyValueStore` adapter. Pass the same `entries` map to a second instance to
 * simulate a relaunch.
 *
 * `onBeforeMutation(operation, key)` runs once per key and may throw to fail the operation.
 * `onChange(key)` runs after a key is set or deleted.
 */
export function createFakeKeyValueStore({
  entries = new Map(),
  onBeforeMutation,
  onChange,
} = {}) {
  const getValue = (key) => entries.get(key) ?? null;

  return {
    getItem: async (key) => getValue(key),
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      if (typeof value !== "string") {
        throw new Error(`${key} must be a string, received ${typeof value}`);
      }
      onBeforeMutation?.("setItem", key);
      entries.set(key, value);
      onChange?.(key);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        onBeforeMutation?.("multiRemove", key);
        entries.delete(key);
        onChange?.(key);
      }
    },

    // Controls for tests. They are not part of the adapter interface.
    entries,
    setMutationHook(hook) {
      onBeforeMutation = hook;
    },
  };
}

/** An in-memory stand-in for AsyncStorage. `items` maps each key to its stored text. */
export function createMemoryStorage(initialItems = {}) {
  const items = { ...initialItems };
  return {
    items,
    getItem: async (key) => items[key] ?? null,
    setItem: async (key, text) => {
      items[key] = text;
    },
  };
}

import { createMemoryStorage } from '../dev/memoryStorage.js';

/**
 * Returns stand-ins for every service. `records` maps a storage key to its data at version 1;
 * any other property replaces the service of that name.
 */
export function createTestServices({ records = {}, ...overrides } = {}) {
  const items = Object.entries(records).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
  return { storage: createMemoryStorage(Object.fromEntries(items)), ...overrides };
}

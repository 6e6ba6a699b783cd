import { createMemoryNetwork } from '../dev/memoryNetwork.js';
import { createMemoryServer } from '../dev/memoryServer.js';
import { createMemoryStorage } from '../dev/memoryStorage.js';

function createRecordStorage(records) {
  const items = Object.entries(records).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
  return createMemoryStorage(Object.fromEntries(items));
}

export const getTestEmail = (displayName) => `${displayName.toLowerCase()}@example.com`;

/**
 * Returns stand-ins for every service, with the in-memory `server` and `network` behind `api`.
 * `records` maps a storage key to its data at version 1. `signedInAs` is the display name of the
 * account to start with. Any other property replaces the service of that name.
 */
export function createTestServices({
  records = {},
  signedInAs,
  server = createMemoryServer(),
  network = createMemoryNetwork(server),
  ...overrides
} = {}) {
  const credentials = signedInAs && server.signIn(getTestEmail(signedInAs), signedInAs);
  return {
    server,
    network,
    api: network.api,
    connectivity: network.connectivity,
    storage: createRecordStorage(records),
    secureStorage: createRecordStorage(credentials ? { account: { credentials } } : {}),
    shareLink: jest.fn(),
    ...overrides,
  };
}

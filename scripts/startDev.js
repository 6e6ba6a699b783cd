// Starts the server and the Expo bundler, which serves both a phone and the browser preview.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const apiPort = process.env.API_PORT ?? 8000;
const bundlerPort = process.env.BUNDLER_PORT ?? 8081;
// A phone cannot reach localhost, so the app gets this computer's address on the local network.
const host = process.env.DEV_HOST ?? getLanAddress() ?? '127.0.0.1';
const apiUrl = `http://${host}:${apiPort}`;

console.log(`Browser preview  http://localhost:${bundlerPort}`);
console.log(`Phone            exp://${host}:${bundlerPort}`);
console.log(`API              ${apiUrl}\n`);

const { result } = concurrently(
  [
    { command: `poetry -C server run python -m dev.serve --host 0.0.0.0 --port ${apiPort}` },
    {
      command: `expo start --port ${bundlerPort} mobile/dev`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  ],
  // Raw mode leaves the terminal to Expo, which needs it for the QR code. Expo reads Ctrl-C as a
  // key and exits with 0, which then stops the server. If the server fails, the app stays usable.
  { raw: true, killOthersOn: ['success'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});

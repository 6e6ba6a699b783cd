import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const MODES = ['sandbox', 'muse', 'play'];
const TEST_FILES = ['mobile/**/__tests__/**', 'mobile/testing/**'];

const getPath = (directory) => `./mobile/${directory}`;

/** Forbids files in `importers` to import from `directories`. */
function createZone(importers, directories) {
  return { target: importers.map(getPath), from: directories.map(getPath) };
}

const IMPORT_ZONES = [
  createZone(['screens'], ['navigation']),
  createZone(['modes'], ['navigation', 'screens']),
  createZone(['contexts'], ['navigation', 'screens', 'modes', 'components']),
  createZone(['api', 'hooks', 'utils'], ['navigation', 'screens', 'modes', 'contexts']),
  createZone(['hypercube', 'components'], ['navigation', 'screens', 'modes', 'api']),
  ...MODES.map((mode) =>
    createZone(
      [`modes/${mode}`],
      MODES.filter((other) => other !== mode).map((other) => `modes/${other}`),
    ),
  ),
  createZone([''], ['dev', 'testing']),
];

export default defineConfig([
  globalIgnores(['**/build/', '**/.expo/', 'server/', 'mobile/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/extensions': ['error', 'always', { ignorePackages: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/dev/**', ...TEST_FILES],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator'],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.js', 'scripts/**', 'benchmarks/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // Playwright names the callback of a fixture `use`.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

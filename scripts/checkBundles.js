// Exports the Android and iOS release bundles and checks their contents and sizes.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/build/release';
const MAX_BUNDLE_MB = 3.5;
const MAX_ASSETS_MB = 2.5;
const EXPECTED_FONTS = [
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'MaterialCommunityIcons',
];

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
const getSizeMb = (path) => statSync(join(OUTPUT_DIRECTORY, path)).size / 1e6;

execSync(
  'expo export --platform android --platform ios --source-maps external --dump-assetmap --output-dir build/release',
  {
    cwd: 'mobile',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const fontNames = Object.values(readJson('assetmap.json'))
  .filter(({ type }) => type === 'ttf')
  .map(({ name }) => name);
assert.deepEqual(fontNames.sort(), EXPECTED_FONTS, `Unexpected bundled fonts: ${fontNames}`);

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const bundleMb = getSizeMb(bundle);
  const assetsMb = assets.reduce((sum, { path }) => sum + getSizeMb(path), 0);
  console.log(`${platform}: bundle ${bundleMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`);
  assert.ok(bundleMb < MAX_BUNDLE_MB, `The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB.`);
  assert.ok(assetsMb < MAX_ASSETS_MB, `The ${platform} assets exceed ${MAX_ASSETS_MB} MB.`);

  const appSources = readJson(`${bundle}.map`).sources.filter(
    (path) => !path.includes('node_modules'),
  );
  const devSources = appSources.filter((path) => /\/(dev|testing|__tests__)\//.test(path));
  assert.ok(
    appSources.some((path) => path.endsWith('/App.js')),
    `The ${platform} source map lacks App.js.`,
  );
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle contains development code: ${devSources}`,
  );
}

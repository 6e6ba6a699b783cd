// Cuts the Material Design Icons font down to the icons that the app's source names.
// The whole set would add 1.3 MB of font and a map of 7,400 names to every release.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import subsetFont from 'subset-font';

const EXCLUDED_PATH = /(^|\/)(__tests__|testing|build|node_modules|android|ios)\//;

const readPackageFile = (path) => readFileSync(new URL(import.meta.resolve(`@mdi/font/${path}`)));

const source = readdirSync('mobile', { recursive: true })
  .filter((path) => path.endsWith('.js') && !EXCLUDED_PATH.test(path))
  .map((path) => readFileSync(join('mobile', path), 'utf8'))
  .join('\n');

const stylesheet = readPackageFile('css/materialdesignicons.css').toString();
const usedGlyphs = [...stylesheet.matchAll(/\.mdi-([\w-]+)::before {\s+content: "\\(\w+)"/g)]
  .filter(([, name]) => source.includes(`'${name}'`) || source.includes(`"${name}"`))
  .map(([, name, hexCodePoint]) => [name, parseInt(hexCodePoint, 16)]);
const glyphMap = Object.fromEntries(usedGlyphs);

const font = await subsetFont(
  readPackageFile('fonts/materialdesignicons-webfont.ttf'),
  String.fromCodePoint(...Object.values(glyphMap)),
  { targetFormat: 'truetype' },
);

writeFileSync('mobile/assets/icons/MaterialCommunityIcons.ttf', font);
writeFileSync('mobile/assets/icons/glyphMap.json', `${JSON.stringify(glyphMap, null, 2)}\n`);
writeFileSync('mobile/assets/icons/LICENSE', readPackageFile('LICENSE'));

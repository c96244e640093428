import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { appFolder, resolve } from './expo.mjs';

const packageFolder = (name) => dirname(resolve(`${name}/package.json`));
const ICONS = join(packageFolder('@expo/vector-icons'), 'build/vendor/react-native-vector-icons');
const SOURCES = [
  ...['app', 'components', 'constants', 'hooks'].map((name) => join(appFolder, name)),
  join(packageFolder('react-native-paper'), 'src/components')
];

function quotedWordsIn(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  return files.flatMap((name) => readFileSync(join(folder, name), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []);
}

/**
 * Writes the icon font and its map with only the icons that the source names, since the whole is a third of a first
 * load. An icon's name must therefore be written out in full, not put together from parts. Returns the folder.
 */
export async function cutIcons() {
  const words = new Set(SOURCES.flatMap(quotedWordsIn));
  const glyphs = JSON.parse(readFileSync(join(ICONS, 'glyphmaps/MaterialCommunityIcons.json'), 'utf8'));
  const used = Object.fromEntries(Object.entries(glyphs).filter(([name]) => words.has(name)));
  const font = readFileSync(join(ICONS, 'Fonts/MaterialCommunityIcons.ttf'));
  const cut = await subsetFont(font, String.fromCodePoint(...Object.values(used)), { noLayoutClosure: true });

  const folder = join(appFolder, 'generated');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'MaterialCommunityIcons.json'), JSON.stringify(used));
  writeFileSync(join(folder, 'MaterialCommunityIcons.ttf'), cut);
  return folder;
}

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/**
 * Writes the icon font and its map with only the icons whose names are quoted in these files, each
 * also in outline, and returns their folder. The whole font is a quarter of a first load's budget.
 */
export async function subsetIcons(files) {
  const { default: subsetFont } = await import('subset-font');
  const require = createRequire(join(ROOT, 'mobile/package.json'));
  const quoted = new Set(
    files.flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []),
  );
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
  const font = await subsetFont(
    readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'sfnt' },
  );
  const folder = join(ROOT, 'mobile/generated');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'Ionicons.ttf'), font);
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(glyphs)));
  return folder;
}

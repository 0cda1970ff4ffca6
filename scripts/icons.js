// The web app ships only the icons named in mobile/icons.json, filled and outlined.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

export const ICON_NAMES = require('../mobile/icons.json').flatMap((name) => [
  name,
  `${name}-outline`,
]);

export async function buildIconFont(folder) {
  const all = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const glyphs = Object.fromEntries(
    ICON_NAMES.map((name) => [name, all[name]]),
  );
  const font = await subsetFont(
    readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...Object.values(glyphs)),
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/glyphs.json`, JSON.stringify(glyphs));
  writeFileSync(`${folder}/icons.ttf`, font);
}

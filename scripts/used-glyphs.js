import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const ALL = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);

/** The icons that are named in `folder`, filled and outlined. The full table costs 50 kB. */
export function usedGlyphs(folder) {
  const quoted = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.startsWith('generated'))
    .flatMap(
      (file) =>
        readFileSync(path.join(folder, file), 'utf8').match(
          /(?<=['"])[a-z-]+(?=['"])/g,
        ) ?? [],
    );
  const names = new Set(quoted.flatMap((name) => [name, `${name}-outline`]));
  return Object.fromEntries(
    Object.entries(ALL).filter(([name]) => names.has(name)),
  );
}

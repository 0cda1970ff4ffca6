// Fails if an exported bundle has outgrown its budget.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

process.chdir(path.join(import.meta.dirname, '../mobile'));

const BUDGETS = [
  [
    "The door's script, in Brotli",
    'dist/_expo/static/js/web',
    /^index.*\.br$/,
    245,
  ],
  ['Web scripts, gzipped', 'dist/_expo/static/js/web', /\.gz$/, 480],
  ['iOS bundle', 'dist-native/_expo/static/js/ios', /./, 3700],
  ['Android bundle', 'dist-native/_expo/static/js/android', /./, 3700],
];

for (const [name, folder, pattern, budgetKb] of BUDGETS) {
  const sizes = readdirSync(folder)
    .filter((file) => pattern.test(file))
    .map((file) => statSync(path.join(folder, file)).size);
  const kb = Math.ceil(sizes.reduce((sum, size) => sum + size) / 1000);
  console.log(`${name}: ${kb} kB of ${budgetKb} kB`);
  if (kb > budgetKb) process.exitCode = 1;
}

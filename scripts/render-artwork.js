// Renders the app's pictures from their drawings in mobile/artwork.
import path from 'node:path';
import sharp from 'sharp';

process.chdir(path.join(import.meta.dirname, '../mobile'));

for (const [drawing, picture, width] of [
  ['wardrobe.svg', 'wardrobe.webp', 1000],
  ['icon.svg', 'icon.png', 1024],
]) {
  await sharp(`artwork/${drawing}`, { density: 800 })
    .resize(width)
    .toFile(`assets/${picture}`);
}

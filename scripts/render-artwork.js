// Renders the app's pictures from their drawings in mobile/artwork.
import path from 'node:path';
import sharp from 'sharp';

process.chdir(path.join(import.meta.dirname, '../mobile'));

const rendered = (drawing, width) =>
  sharp(`artwork/${drawing}`, { density: 800 }).resize(width);

await rendered('wardrobe.svg', 1000).toFile('assets/wardrobe.webp');
await rendered('wardrobe.svg', 200).toFile('assets/wardrobe-small.webp');
await rendered('icon.svg', 1024).toFile('assets/icon.png');
await rendered('icon.svg', 64).png({ palette: true }).toFile('public/icon.png');
await sharp('artwork/preview.svg')
  .composite([
    {
      input: await rendered('wardrobe.svg', 470).toBuffer(),
      left: 660,
      top: 45,
    },
  ])
  .toFile('public/preview.jpg');

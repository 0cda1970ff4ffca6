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
for (const size of [180, 192, 512]) {
  await rendered('icon.svg', size)
    .png({ palette: true, colours: 16 })
    .toFile(`public/icon-${size}.png`);
}
// Android may crop this one to a circle four fifths as wide.
await rendered('icon.svg', 432)
  .extend({ top: 40, right: 40, bottom: 40, left: 40, extendWith: 'copy' })
  .png({ palette: true, colours: 16 })
  .toFile('public/icon-maskable.png');
await sharp('artwork/preview.svg')
  .composite([
    {
      input: await rendered('wardrobe.svg', 470).toBuffer(),
      left: 660,
      top: 45,
    },
  ])
  .toFile('public/preview.jpg');

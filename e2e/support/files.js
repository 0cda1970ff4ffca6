import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import sharp from 'sharp';
import { samplePicture } from '../../backend/demo/pictures.js';

export const file = (name, buffer, mimeType = 'image/jpeg') => ({
  name,
  mimeType,
  buffer,
});

export const photoFile = async (colour = 'navy', width = 600) =>
  file(`${colour}.jpg`, await samplePicture('gown', colour, width));

/** The middle of one of the bins that `colourOf` sorts pixels into. */
export const RED = { r: 200, g: 24, b: 40 };

/** 24 megapixels, as a recent iPhone takes. */
export async function vastRedPhoto() {
  const create = { width: 4284, height: 5712, channels: 3, background: RED };
  return file('red.jpg', await sharp({ create }).jpeg().toBuffer());
}

export const colourOf = async (photo) => (await sharp(photo).stats()).dominant;

/** A second of real video, recorded by the browser. */
export async function videoFile(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/webm',
    });
    recorder.start();
    for (let frame = 0; frame < 20; frame += 1) {
      canvas.getContext('2d').clearRect(0, 0, frame, frame);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    const recorded = new Promise(
      (resolve) => (recorder.ondataavailable = resolve),
    );
    recorder.stop();
    return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
  });
  return file('story.webm', Buffer.from(bytes), 'video/webm');
}

/** Presses a button that saves a CSV file, and gives its rows by heading. */
export async function downloadedRows(browsing, button) {
  const download = browsing.page.waitForEvent('download');
  await browsing.press(button);
  const text = readFileSync(await (await download).path(), 'utf8');
  return Papa.parse(text.trim(), { header: true }).data;
}

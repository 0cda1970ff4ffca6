// Decodes one HEIC photo. It is slow WebAssembly, and its memory goes with the thread.
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const { buffer, mostPixels } = workerData;
const [image] = await decode.all({ buffer });
if (image.width * image.height > mostPixels)
  throw new Error('Over the pixel limit');
const decoded = await image.decode();
parentPort.postMessage(decoded, [decoded.data.buffer]);

import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const BUILD = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
const FINGERPRINTED = /[\da-f]{32}/;

function setHeaders(response, file) {
  const lasting = FINGERPRINTED.test(path.basename(file));
  response.set(
    'Cache-Control',
    lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** The web build, with its one page served at every screen's address. */
export function webApp() {
  return Router()
    .use(
      serveCompressed(BUILD, {
        index: false,
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { index: false, redirect: false, setHeaders },
      }),
    )
    .get(/^\/(?!_expo\/|assets\/)/, (request, response) =>
      response.sendFile('index.html', { root: BUILD }),
    );
}

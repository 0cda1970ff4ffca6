import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const BUILD = fileURLToPath(
  new URL('../../../../mobile/dist', import.meta.url),
);
const FINGERPRINTED = /[\da-f]{32}/;
/** No route has these, so they lead to the app whoever asks, a chat's preview included. */
const DOOR = /^\/(?:$|(?:waitlist|invite|sign-in|reset|write)\b)/i;
/** What a browser can open as it is, with no token. */
const OPEN = /^\/(?:app|health|club|media)(?:$|\/)/;

const isBrowserVisit = ({ headers, path }) =>
  headers.accept?.includes('text/html') &&
  !headers.authorization &&
  !OPEN.test(path);

/** People leave `/app` out when they type or print an address. */
function leadToApp(request, response, next) {
  const isForApp =
    ['GET', 'HEAD'].includes(request.method) &&
    (DOOR.test(request.path) || isBrowserVisit(request));
  if (isForApp) response.redirect(`/app${request.url}`);
  else next();
}

function setHeaders(response, file) {
  const lasting = FINGERPRINTED.test(path.basename(file));
  response.set(
    'Cache-Control',
    lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
  // Other sites show it in a link's preview.
  if (file.endsWith('preview.jpg'))
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
}

/** Some mail apps encode the # of a private link. */
function mendPrivateLink(request, response, next) {
  const ticket = /%(?:25)*23([\w-]+)/.exec(request.url)?.[1];
  if (ticket) response.redirect(`/app/waitlist#${ticket}`);
  else next();
}

/** The web build, with its one page served at every screen's address. */
export function webApp(settings) {
  const files = serveCompressed(BUILD, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { index: false, redirect: false, setHeaders },
  });

  // The same for every address, so a preview holds no code or name and checks nothing.
  async function sendPage(request, response) {
    const page = await readFile(path.join(BUILD, 'index.html'), 'utf8');
    response
      .set('Cache-Control', 'no-cache')
      .send(page.replaceAll('%CLUB_ADDRESS%', settings.publicUrl));
  }

  return Router()
    .get(/^(?:\/app)?\/waitlist\b/, mendPrivateLink)
    .use(leadToApp)
    .use('/app', files)
    .get(/^\/app(?:$|\/(?!_expo\/|assets\/))/, sendPage);
}

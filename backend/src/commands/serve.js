import { once } from 'es-toolkit/function';
import { displayCode } from '../invites/invite-code.js';
import { InvitesService } from '../invites/invites.service.js';
import { serveClub } from '../server.js';

const GRACE_MS = 5000;

export async function serve(settings) {
  const { app, close } = await serveClub(settings);

  const stop = once(async () => {
    const server = app.getHttpServer();
    // Busy keep-alive connections would otherwise hold the server open.
    setInterval(() => server.closeIdleConnections(), 50);
    setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await close();
    process.exit(0);
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);

  const founderInvite = await app.get(InvitesService).founderInvite();
  if (founderInvite) {
    console.log(`Founder invite: ${displayCode(founderInvite.code)}`);
    console.log(`Open ${founderInvite.link} to become the first admin.`);
  }
  console.log(`The club is open at ${settings.appLink('')}`);
}

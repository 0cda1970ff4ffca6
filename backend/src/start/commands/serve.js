import { once } from 'es-toolkit/function';
import { writeBackup } from '../backups/back-up.js';
import { Connection } from '../../ground/database/connection.js';
import {
  hasEmbeddedDatabase,
  markAsUsingPostgres,
} from '../../ground/database/data-folder.js';
import { displayCode } from '../../invites/invite-code.js';
import { InvitesService } from '../../invites/invites.service.js';
import { serveClub } from '../server.js';
import { takeCommands } from './control.js';
import { resetLinkIn } from './reset-link.js';

const GRACE_MS = 4000;
const LAST_RESORT_MS = 12_000;

function stopOnSignals(server, close) {
  const sockets = new Set();
  server.on('connection', (socket) =>
    sockets.add(socket.once('close', () => sockets.delete(socket))),
  );
  const stop = once(async () => {
    // Busy keep-alive connections would otherwise hold the server open.
    setInterval(() => server.closeIdleConnections(), 50);
    // Node's own call for this leaves out WebSockets.
    setTimeout(() => sockets.forEach((socket) => socket.destroy()), GRACE_MS);
    // Every commit is on disk, so this loses nothing.
    setTimeout(() => process.exit(1), LAST_RESORT_MS);
    await close();
    process.exit(0);
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

export async function serve(settings) {
  const { app, close } = await serveClub(settings);
  stopOnSignals(app.getHttpServer(), close);

  const connection = app.get(Connection);
  if (connection.isEmbedded) {
    await takeCommands(connection.socketDir, {
      backUp: (folder, options) =>
        writeBackup(connection, settings, folder, options),
      resetLink: (email) => resetLinkIn(app, email),
    });
  }

  const founderInvite = await app.get(InvitesService).founderInvite();
  // A start on an empty PostgreSQL database moves no embedded club.
  const isClubInFolder =
    connection.isEmbedded ||
    (founderInvite && hasEmbeddedDatabase(settings.dataDir));
  if (!isClubInFolder) markAsUsingPostgres(settings.dataDir);

  if (founderInvite) {
    console.log(`Founder invite: ${displayCode(founderInvite.code)}`);
    console.log(`Open ${founderInvite.link} to become the first admin.`);
  }
  return `The club is open at ${settings.appLink('')}`;
}

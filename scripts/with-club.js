// Runs a command against an empty club, named by the app's own setting.
import { removeScratchFolders } from '../backend/test/support/environment.js';
import { startServer } from '../backend/test/support/server-process.js';
import { migratedClubEnv } from '../backend/test/support/templates.js';
import { runGivenCommand } from './run-given-command.js';

const server = await startServer(await migratedClubEnv());
const admin = await server.found({ displayName: 'Founder' });
await runGivenCommand({
  EXPO_PUBLIC_API_URL: server.url,
  TEST_ADMIN_TOKEN: admin.token,
});
await server.stop();
removeScratchFolders();

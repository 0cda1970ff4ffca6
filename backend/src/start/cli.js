import path from 'node:path';
import { program } from 'commander';
import { askRunningClub, causeOf } from './commands/control.js';
import { FolderInUse } from '../ground/database/folder-lock.js';
import { Settings } from '../ground/settings.js';
import { readEnvironment } from './environment.js';

const A_RUNNING_CLUB_CAN = ['backUp', 'resetLink'];
const MISSING_MEDIA = [
  '--allow-missing-media',
  'carry on without files that are lost',
];

/** Loads a command only once the settings are checked, and prints what it gives. */
const run = (file, name) => async (argument, options) => {
  const settings = new Settings(readEnvironment());
  const command = (await import(file))[name];
  const output = await command(settings, argument, options).catch((error) => {
    if (!(error instanceof FolderInUse && A_RUNNING_CLUB_CAN.includes(name)))
      throw error;
    return askRunningClub(error, name, [argument, options]);
  });
  console.log(output);
};

const absolute = (folder) => path.resolve(folder);

program.name('peer-peer').description('Runs a Peer Peer Luxury Rental club.');
program
  .command('serve', { isDefault: true })
  .description('migrate the database and serve the club')
  .action(run('./commands/serve.js', 'serve'));
program
  .command('reset-link <email>')
  .description('print a password reset link that lasts a day')
  .action(run('./commands/reset-link.js', 'resetLink'));
program
  .command('backup')
  .argument('<folder>', 'a new folder', absolute)
  .option(...MISSING_MEDIA)
  .description('copy the database and media')
  .action(run('./backups/back-up.js', 'backUp'));
program
  .command('restore')
  .argument('<folder>', 'a backup', absolute)
  .option(...MISSING_MEDIA)
  .description('load a backup into an empty club')
  .action(run('./backups/restore.js', 'restore'));

try {
  await program.parseAsync();
} catch (error) {
  if (!causeOf(error)) throw error;
  program.error(causeOf(error));
}

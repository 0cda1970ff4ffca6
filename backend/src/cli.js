import { program } from 'commander';
import { OperatorError } from './faults/operator-error.js';
import { Refusal } from './faults/refusals.js';
import { Settings } from './settings/settings.js';

/** Loads a command only once the settings are checked. */
const run = (file, name) => async (argument) => {
  const settings = new Settings(process.env);

  await (await import(file))[name](settings, argument);
};

program.name('peer-peer').description('Runs a Peer Peer Luxury Rental club.');
program
  .command('serve', { isDefault: true })
  .description('migrate the database and serve the club')
  .action(run('./commands/serve.js', 'serve'));
program
  .command('reset-link <email>')
  .description('print a password reset link that lasts a day')
  .action(run('./commands/reset-link.js', 'printResetLink'));
program
  .command('backup <folder>')
  .description('copy the database and media into a new folder')
  .action(run('./backups/back-up.js', 'backUp'));
program
  .command('restore <folder>')
  .description('load a backup into an empty club')
  .action(run('./backups/restore.js', 'restore'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal))
    throw error;
  program.error(error.message);
}

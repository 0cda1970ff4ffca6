#!/usr/bin/env node
import { program } from 'commander';
import { backUp } from './backups/back-up.js';
import { restore } from './backups/restore.js';
import { printResetLink } from './commands/reset-link.js';
import { serve } from './commands/serve.js';
import { OperatorError } from './common/operator-error.js';
import { Refusal } from './common/refusals.js';
import { Settings } from './common/settings.js';

const withSettings =
  (command) =>
  (...args) =>
    command(new Settings(process.env), ...args);

program.name('peer-peer').description('Runs a Peer Peer Luxury Rental club.');
program
  .command('serve', { isDefault: true })
  .description('migrate the database and serve the club')
  .action(withSettings(serve));
program
  .command('reset-link <email>')
  .description('print a one-hour password reset link')
  .action(withSettings(printResetLink));
program
  .command('backup <folder>')
  .description('copy the database and media into a new folder')
  .action(withSettings(backUp));
program
  .command('restore <folder>')
  .description('load a backup into an empty club')
  .action(withSettings(restore));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal))
    throw error;
  program.error(error.message);
}

#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';
import { findMembers, listAdmins, setAdmin } from './commands/admins';
import { backUp, restore } from './commands/backup';
import { runServer } from './commands/runServer';
import { PACKAGE_FILE } from './paths';
import { SetupError } from './platform';

const { version } = JSON.parse(readFileSync(PACKAGE_FILE, 'utf8')) as { version: string };

program
  .name('community-marketplace')
  .description("A community's marketplace. Settings are environment variables, listed in docs/settings.md.")
  .version(version)
  .option('--settings <file>', 'read settings from a file of NAME=value lines; the environment wins')
  .showHelpAfterError()
  .on('option:settings', (file: string) => process.loadEnvFile(file));

program
  .command('demo')
  .summary('try the whole app on this machine')
  .description(
    'Runs local mode on 127.0.0.1 (PORT, default 3000): an embedded database in DATA_DIR (default .data), a demo community, sign-in without Google, and simulated payments.',
  )
  .action(() => runServer('local'));

program
  .command('serve')
  .summary('run in production')
  .description(
    'Checks the settings, migrates PostgreSQL and serves the API and the web app over https, with Google sign-in only. SIGTERM finishes requests in hand and then stops.',
  )
  .action(() => runServer('production'));

const admin = program
  .command('admin')
  .description('find members, and grant or revoke the admin role (needs DATABASE_URL)');
admin
  .command('find <name>')
  .description('list members with this in their name, and their ids')
  .action(findMembers);
admin.command('list').description('list the admins').action(listAdmins);
admin
  .command('grant <member-id>')
  .description('make a member an admin, at once on every server')
  .action((memberId: string) => setAdmin(memberId, true));
admin
  .command('revoke <member-id>')
  .description('make an admin an ordinary member, at once on every server')
  .action((memberId: string) => setAdmin(memberId, false));

program
  .command('backup <folder>')
  .summary('copy the database and photos to a new folder')
  .description(
    'Copies DATABASE_URL (with pg_dump) and the photos in DATA_DIR to a new folder. Servers may keep running.',
  )
  .action(backUp);

program
  .command('restore <folder>')
  .summary('load a backup into an empty database')
  .description(
    'Loads a backup into DATABASE_URL (with pg_restore) and DATA_DIR. It refuses a database that holds any table.',
  )
  .action(restore);

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a missing file or a full disk, names its own cause.
  if (!(error instanceof SetupError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exit(1);
}

import { Command } from 'commander';

import { type Config, readConfig } from '../config';
import { version } from '../paths';
import { checkCommand } from './check';
import {
  backupCommand,
  moveCommand,
  type ReplaceOption,
  restoreCommand,
  type RestoreOptions,
} from './data-commands';
import { demo } from './demo';
import { resetPasswordCommand } from './market-commands';
import { serve } from './serve';

const REPLACE = ['--replace', 'if the database has data, back that up and replace it'] as const;

const SETTINGS_HELP = `
Settings, read from the environment:
  PORT, HOST             where to listen (3000, 127.0.0.1)
  DATA_DIR               the folder of the embedded database and of backups
  DATABASE_URL           use this PostgreSQL database instead
  TRUST_PROXY            the addresses of your reverse proxies
  SUPPORT_CONTACT        whom users ask about a forgotten password
  MIN_APP_VERSION        older apps are told to update
  APP_ID, ANDROID_CERT_SHA256, APPLE_TEAM_ID
                         the installed apps that may open this server's links
  TOKEN_SECRET, ACCESS_TOKEN_SECONDS, RATE_LIMIT_PER_MINUTE, LOG_LEVEL`;

export function createProgram(env: NodeJS.ProcessEnv): Command {
  const config = (): Config => readConfig(env);
  const program = new Command('poultry-market')
    .description('A market where poultry farmers post batches and wholesalers order kilos.')
    .version(version)
    .addHelpText('afterAll', SETTINGS_HELP);

  program
    .command('serve')
    .description('serve the API and the web app')
    .action(() => serve(config()));
  program
    .command('demo')
    .description('serve an invented market from temporary data of its own')
    .action(() => demo(env));
  program
    .command('check')
    .description('audit stock, orders and accounts; exit with 1 if a rule is broken')
    .action(() => checkCommand(config()));
  program
    .command('backup')
    .description('save all data to one file')
    .argument('[file]', 'a new file (default: one in DATA_DIR/backups)')
    .action((file?: string) => backupCommand(config(), file));
  program
    .command('restore')
    .description('load a backup into the embedded database, or into DATABASE_URL')
    .argument('<file>', 'a backup of this release or of an earlier one')
    .option(...REPLACE)
    .option('--keep-sessions', 'keep its users signed in, if nothing was served since it was taken')
    .action((file: string, options: RestoreOptions) => restoreCommand(config(), file, options));
  program
    .command('move-to-postgres')
    .description('copy the embedded database in DATA_DIR into DATABASE_URL')
    .option(...REPLACE)
    .action((options: ReplaceOption) => moveCommand(config(), options));
  program
    .command('reset-password')
    .description('give an account a random password, and sign it out everywhere')
    .argument('<identifier>', 'the phone number or e-mail address that it signs in with')
    .action((identifier: string) => resetPasswordCommand(config(), identifier));
  return program;
}

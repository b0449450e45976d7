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
import {
  type AllOption,
  closeOfferCommand,
  findCommand,
  MOST_LISTED,
  reinstateCommand,
  releaseCommand,
  reportsCommand,
  suspendCommand,
} from './moderation-commands';
import { serve } from './serve';

const REPLACE = ['--replace', 'if the database has data, back that up and replace it'] as const;
const ALL = ['--all', `list more than the newest ${MOST_LISTED}`] as const;
const ACCOUNT = ['<account>', 'its id, or the phone number or e-mail address that it signs in with'] as const;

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
  OPEN_OFFERS_PER_FARMER, PENDING_ORDERS_PER_BUYER, ORDERS_PER_HOUR
                         each account's limits (30, 30, 60); 0 lifts one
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
    .argument(...ACCOUNT)
    .action((identifier: string) => resetPasswordCommand(config(), identifier));
  program
    .command('find')
    .description('list the accounts that match, with their open offers')
    .argument('<text...>', "part of a name or of an offer's words, a phone, an e-mail, an id or a link")
    .option(...ALL)
    .action((words: string[], options: AllOption) => findCommand(config(), words.join(' '), options));
  program
    .command('reports')
    .description('list what users have reported, newest first')
    .option(...ALL)
    .action((options: AllOption) => reportsCommand(config(), options));
  program
    .command('close-offer')
    .description('close an offer for good, and reject its pending orders')
    .argument('<id>', "the offer's id or link")
    .action((id: string) => closeOfferCommand(config(), id));
  program
    .command('suspend')
    .description('shut an account out, pause its offers and settle its pending orders')
    .argument(...ACCOUNT)
    .action((account: string) => suspendCommand(config(), account));
  program
    .command('reinstate')
    .description('let a suspended account sign in again')
    .argument(...ACCOUNT)
    .action((account: string) => reinstateCommand(config(), account));
  program
    .command('release')
    .description("suspend the account that took someone else's number, and free the number")
    .argument('<identifier>', 'the phone number or e-mail address that it signs in with')
    .action((identifier: string) => releaseCommand(config(), identifier));
  return program;
}

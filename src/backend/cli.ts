#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import manifest from '../../package.json' with {type: 'json'};
import {backUp} from './commands/backup';
import {HELP} from './commands/help';
import {listHidden, restore} from './commands/hidden';
import {serve} from './commands/serve';
import {readConfig, type Config} from './config';

type Command = {
  operands: string[];
  /** Gives what to print. */
  run(config: Config, operand: string): Promise<string>;
};

const COMMANDS = new Map<string, Command>([
  ['serve', {operands: [], run: serve}],
  ['backup', {operands: ['FOLDER'], run: backUp}],
  ['hidden', {operands: [], run: listHidden}],
  ['restore', {operands: ['ID'], run: restore}],
]);

function main(args: string[]) {
  // Read by position, since an id may start with a dash.
  if (args.includes('--help') || args[0] === '-h') return HELP;
  if (args[0] === '--version') return manifest.version;

  const [name = 'serve', ...operands] = args;
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(`“${name}” is not a command. See community-search --help.`);
  }
  if (operands.length !== command.operands.length) {
    throw new Error(
      ['Usage: community-search', name, ...command.operands].join(' '),
    );
  }
  const config = readConfig({
    ...process.env,
    WEB_DIR:
      process.env.WEB_DIR || fileURLToPath(new URL('web', import.meta.url)),
  });
  return command.run(config, operands[0] ?? '');
}

try {
  console.log(await main(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

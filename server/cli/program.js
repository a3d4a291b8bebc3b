import { Command } from 'commander';
import { VERSION } from '../version.js';
import accessCommands from './accessCommands.js';
import cleaningCommands from './cleaningCommands.js';
import databaseCommands from './databaseCommands.js';
import demoCommand from './demoCommand.js';
import machineCommands from './machineCommands.js';
import { databaseOption } from './options.js';
import relayCommands from './relayCommands.js';
import replayCommand from './replayCommand.js';
import serveCommand from './serveCommand.js';
import userCommands from './userCommands.js';

const COMMANDS = [
  demoCommand,
  serveCommand,
  userCommands,
  machineCommands,
  accessCommands,
  relayCommands,
  cleaningCommands,
  replayCommand,
  databaseCommands,
];

const FILE_FAULTS = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'it is a folder, not a file',
  EACCES: 'this user has no permission',
  ENOSPC: 'the disk is full',
};

const describe = ({ code, path, message }) =>
  code in FILE_FAULTS ? `Cannot use ${path ?? 'the file'}: ${FILE_FAULTS[code]}` : message || code;

export async function runCommandLine(argv) {
  const program = new Command('vmm')
    .description('Watches beverage blending machines, and alerts once when one needs attention.')
    .version(VERSION)
    .addOption(databaseOption())
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help to see how the command is used.');
  for (const addTo of COMMANDS) addTo(program);

  // A reader such as `head` may close the pipe once it has enough.
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') console.error(`error: ${describe(error)}`);
    process.exit(error.code === 'EPIPE' ? 0 : 1);
  });
  try {
    await program.parseAsync(argv);
  } catch (error) {
    console.error(`error: ${describe(error)}`);
    process.exitCode = 1;
  }
}

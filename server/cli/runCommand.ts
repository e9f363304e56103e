import { Command, CommanderError } from 'commander';
import { escapeControls } from '../../core/controlCharacters.ts';
import { FolderInUse } from '../db/lockFolder.ts';
import { messageOf } from '../errors.ts';
import type { CommandContext } from './CommandContext.ts';

const COMMANDS = Object.entries({
  scan: async () => (await import('./scan/scanCommand.ts')).scanCommand,
  shops: async () => (await import('./shopsCommand.ts')).shopsCommand,
  doctor: async () => (await import('./doctor/doctorCommand.ts')).doctorCommand,
});

/**
 * Runs one command line and returns its exit code. Only FolderInUse is thrown, for the caller to hand over.
 * `addCommands` adds those that cannot run inside another process.
 */
export async function runCommand(
  args: readonly string[],
  given: Omit<CommandContext, 'fail'>,
  addCommands: (program: Command) => void = () => {},
): Promise<number> {
  let exitCode = 0;
  // What commands show comes from feeds, pages and file names.
  const context: CommandContext = {
    ...given,
    print: (line) => given.print(escapeControls(line)),
    note: (line) => given.note(escapeControls(line)),
    fail: () => void (exitCode = 1),
  };
  const program = new Command('outfit')
    .description('Finds lookalikes to buy, within a budget, for each garment in an outfit photo.')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.print(text.trimEnd()),
      writeErr: (text) => context.note(text.trimEnd()),
    });
  addCommands(program);
  // A command does not wait for the others' code. Help needs them all.
  const named = COMMANDS.filter(([name]) => name === args[0]);
  for (const [, load] of named.length > 0 ? named : COMMANDS) (await load())(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return exitCode;
  } catch (error) {
    if (error instanceof FolderInUse) throw error;
    if (error instanceof CommanderError) return error.exitCode;
    context.note(messageOf(error));
    return 1;
  }
}

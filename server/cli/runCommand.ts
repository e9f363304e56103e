import { Command, CommanderError } from 'commander';
import { escapeControls } from '../../core/controlCharacters.ts';
import { FolderInUse } from '../db/lockFolder.ts';
import { messageOf } from '../errors.ts';
import type { CommandContext } from './CommandContext.ts';
import { doctorCommand } from './doctor/doctorCommand.ts';
import { scanCommand } from './scan/scanCommand.ts';
import { shopsCommand } from './shopsCommand.ts';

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
  for (const add of [scanCommand, shopsCommand, doctorCommand]) add(program, context);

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

import type { Db } from '../db/tables.ts';
import type { GuardedFetch } from '../outbound/guardedFetch.ts';
import type { CommandServices } from '../services.ts';
import type { Environment, Settings } from '../settings.ts';
import type { Vision, VisionOptions } from '../vision/types.ts';

/**
 * All that a one-off command may touch. While `outfit demo` holds the embedded database the command runs
 * inside that process, so it must not use `process` or `console` itself.
 */
export interface CommandContext {
  /** Resolve file arguments against this. */
  cwd: string;
  settings: Settings;
  /** What `settings` was read from. */
  environment: Environment;
  /** Set inside the demo, whose database cannot be opened a second time. */
  heldDb?: Db;
  fetch: GuardedFetch;
  /** Aborts on Ctrl-C. */
  signal: AbortSignal;
  /** A line of the result, for stdout. */
  print(line: string): void;
  /** A line of progress or advice, for stderr. */
  note(line: string): void;
  /** Makes the exit code 1 without stopping. A thrown error does both, and its message is shown. */
  fail(): void;
  /** Call this before printing anything: a command that finds the database held starts again in its holder. */
  services(): Promise<CommandServices>;
  vision(needs?: Pick<VisionOptions, 'fewPhotos'>): Promise<Vision>;
}

import { execFile } from 'node:child_process';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parse, type PlistValue } from 'plist';

/** What CocoaPods, Xcode and Gradle add on a machine that builds the app. */
const GENERATED = [
  '**/Pods',
  '**/build',
  '**/DerivedData',
  '**/.gradle',
  '**/.cxx',
  '**/.idea',
  '**/xcuserdata',
];

/** The project's files, by paths from its root. The tests point it at broken copies. */
export class Checkout {
  readonly root: string;

  constructor(root: string) {
    this.root = root;
  }

  path(file: string): string {
    return join(this.root, file);
  }

  has(file: string): boolean {
    return existsSync(this.path(file));
  }

  find(pattern: string): string[] {
    return globSync(pattern, { cwd: this.root, exclude: GENERATED }).sort();
  }

  read(file: string): string {
    return readFileSync(this.path(file), 'utf8');
  }

  /** Groovy and Objective-C++ have no parser here that accepts valid files, so they are read by pattern. */
  capture(file: string, pattern: RegExp): string {
    const found = pattern.exec(this.read(file))?.[1];
    if (found === undefined) throw new Error(`${file} has nothing that matches ${pattern}`);
    return found;
  }

  plist(file: string): Record<string, PlistValue | undefined> {
    return parse(this.read(file)) as Record<string, PlistValue>;
  }

  /** Resolves with stdout; a failure carries the program's stderr. */
  async run(program: string, args: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(program, args, { cwd: this.root, maxBuffer: 2 ** 26 });
    return stdout;
  }

  reactNative(...args: string[]): Promise<string> {
    return this.run(process.execPath, [this.path('node_modules/react-native/cli.js'), ...args]);
  }
}

export async function withScratchFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'outfit-native-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

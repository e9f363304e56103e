import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import type { Session } from '../../core/api/account.ts';
import { freePort } from '../cli/freePort.ts';
import { startClaudeStandIn, type ClaudeStandIn } from '../demo/claudeStandIn.ts';
import { createShopper } from '../demo/createShopper.ts';
import { startStandIns, type StandIns } from '../demo/startStandIns.ts';
import { openServices } from '../app/openServices.ts';
import { readSettings, settingsSchema, type Environment } from '../settings.ts';
import { outfitProcess, untilHealthy, untilWorking, type OutfitProcess } from './outfitProcess.ts';
import { writeSmallShops } from './smallShops.ts';

export interface Member {
  command: 'serve' | 'worker';
  /** Where it listens, if it is a server. */
  url: string;
  process: OutfitProcess;
}

const untilReady = ({ command, url, process }: Member): Promise<void> =>
  command === 'serve' ? untilHealthy(url, process) : untilWorking(process);

/** Real `outfit serve` and `outfit worker` processes on one database. Only the outside services are stand-ins. */
export class Cluster implements AsyncDisposable {
  readonly members: Member[] = [];
  readonly environment: Environment;
  readonly claude: ClaudeStandIn;
  readonly #standIns: StandIns;
  readonly #folder: string;

  private constructor(folder: string, standIns: StandIns, claude: ClaudeStandIn, settings: Environment) {
    this.#folder = folder;
    this.#standIns = standIns;
    this.claude = claude;
    this.environment = {
      ...standIns.vendors,
      ...claude.environment,
      HOST: '127.0.0.1',
      PUBLIC_URL: 'https://api.outfit.example',
      OUTFIT_HOME: join(folder, 'home'),
      OUTFIT_RATES_URL: `${claude.url}/no-rates`,
      ...settings,
    };
  }

  /** `settings` holds at least DATABASE_URL. */
  static async create(settings: Environment): Promise<Cluster> {
    const folder = await mkdtemp(join(tmpdir(), 'outfit-'));
    return new Cluster(folder, await startStandIns({ home: folder }), await startClaudeStandIn(), settings);
  }

  get urls(): string[] {
    return this.members.filter(({ command }) => command === 'serve').map(({ url }) => url);
  }

  /** Imports about ninety products, the way an operator would. */
  async addShop(): Promise<void> {
    await writeSmallShops(this.#folder);
    const args = ['shops', 'add', join(this.#folder, 'venia', 'feed.xml'), '--name', 'Venia'];
    const { code, stderr } = await outfitProcess(args, { ...this.environment, OUTFIT_THREADS: undefined })
      .ended;
    if (code !== 0) throw new Error(stderr);
  }

  /** Starts them all at once, and resolves when all are ready. */
  async start(...commands: Member['command'][]): Promise<void> {
    for (const command of commands) {
      const url = `http://127.0.0.1:${await freePort()}`;
      this.members.push({ command, url, process: this.#spawn(command, url) });
    }
    await Promise.all(this.members.map(untilReady));
  }

  /** Ends a process with SIGKILL and starts another in its place. */
  async crash(member: Member): Promise<void> {
    await member.process.stop('SIGKILL');
    member.process = this.#spawn(member.command, member.url);
    await untilReady(member);
  }

  /** Returns the exit codes. */
  async stop(): Promise<(number | null)[]> {
    const ended = await Promise.all(this.members.splice(0).map(({ process }) => process.stop()));
    return ended.map(({ code }) => code);
  }

  /** Subscribers, made beside the servers because sign-in is limited for each address. */
  async signUp(count: number): Promise<Session[]> {
    const services = await openServices(
      readSettings(settingsSchema, this.environment),
      pino({ level: 'silent' }),
    );
    try {
      const sessions: Session[] = [];
      while (sessions.length < count) sessions.push(await createShopper(services, this.#standIns, 'active'));
      return sessions;
    } finally {
      await services.close();
    }
  }

  #spawn(command: Member['command'], url: string): OutfitProcess {
    return outfitProcess([command], { ...this.environment, PORT: new URL(url).port });
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stop();
    await Promise.all([this.#standIns.close(), this.claude.close()]);
    await rm(this.#folder, { recursive: true, force: true });
  }
}

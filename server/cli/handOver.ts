// The embedded database admits one process. While `outfit demo` holds it, other commands run inside the demo.
import { once } from 'node:events';
import { mkdtemp, readlink, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGuardedFetch } from '../outbound/guardedFetch.ts';
import type { Services } from '../services.ts';
import type { Environment, Settings } from '../settings.ts';
import type { Vision } from '../vision/types.ts';
import type { CommandContext } from './CommandContext.ts';
import { runCommand } from './runCommand.ts';

interface Request {
  args: readonly string[];
  cwd: string;
  settings: Settings;
  environment: Environment;
}
type Reply = { print: string } | { note: string } | { exitCode: number };

// A socket's path may have only about 100 bytes, so the home holds a link to it.
const linkIn = (home: string): string => join(home, 'commands');

function send(socket: Socket, message: Request | Reply): void {
  if (socket.writable) socket.write(`${JSON.stringify(message)}\n`);
}

/** Takes commands from this user's other processes. Returns the function that stops and waits for them. */
export async function acceptCommands(
  services: Services,
  vision: () => Promise<Vision>,
  stop: AbortSignal,
): Promise<() => Promise<void>> {
  const running = new Set<Promise<void>>();

  async function serve(socket: Socket): Promise<void> {
    const gone = new AbortController();
    socket.on('close', () => gone.abort(new Error('Stopped.')));
    const signal = AbortSignal.any([stop, gone.signal]);
    const lines = createInterface(socket).on('error', () => socket.destroy());
    const [line] = await once(lines, 'line', { signal });
    const { args, cwd, settings, environment } = JSON.parse(line) as Request;
    const fetch = createGuardedFetch(settings.OUTFIT_FETCH_ALLOW);
    const exitCode = await runCommand(args, {
      cwd,
      settings,
      environment,
      heldDb: services.db,
      fetch,
      signal,
      print: (print) => send(socket, { print }),
      note: (note) => send(socket, { note }),
      services: async () => ({ ...services, settings, fetch }),
      vision,
    });
    send(socket, { exitCode });
  }

  const folder = await mkdtemp(join(tmpdir(), 'outfit-'));
  const [path, link] = [join(folder, 'socket'), linkIn(services.settings.OUTFIT_HOME)];
  const server = createServer((socket) => {
    const command = serve(socket)
      .catch((error) => services.log.debug(error))
      .finally(() => {
        socket.end();
        running.delete(command);
      });
    running.add(command);
  }).listen(path);
  await once(server, 'listening');
  await rm(link, { force: true });
  await symlink(path, link);

  return async () => {
    server.close();
    await Promise.all(running);
    await Promise.all([rm(link, { force: true }), rm(folder, { recursive: true, force: true })]);
  };
}

/** Runs the command in the demo and returns its exit code; null when no demo is listening. */
export async function handOver(
  args: readonly string[],
  { cwd, settings, environment, signal, print, note }: Omit<CommandContext, 'fail'>,
): Promise<number | null> {
  let socket: Socket;
  try {
    socket = connect({ path: await readlink(linkIn(settings.OUTFIT_HOME)), signal });
    await once(socket, 'connect');
  } catch {
    return null;
  }
  send(socket, { args, cwd, settings, environment });
  for await (const line of createInterface(socket)) {
    const reply = JSON.parse(line) as Reply;
    if ('exitCode' in reply) return reply.exitCode;
    if ('print' in reply) print(reply.print);
    else note(reply.note);
  }
  throw new Error('The demo stopped before the command finished. Run it again.');
}

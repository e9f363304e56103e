import { flushCompileCache } from 'node:module';
import { constants, getPriority, setPriority } from 'node:os';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { messageOf } from '../../errors.ts';
import type { LaneReply, LaneRequest, Outputs } from './passes.ts';
import { isIntact } from './seal.ts';

const sessions = new Map<string, InferenceSession>();

const DAMAGED = new Error('its file is damaged');

async function sessionOf({ path, threads, check }: LaneRequest): Promise<InferenceSession> {
  const key = `${threads} ${path}`;
  if (check && !sessions.has(key) && !(await isIntact(path))) throw DAMAGED;
  const session =
    sessions.get(key) ??
    (await InferenceSession.create(path, {
      intraOpNumThreads: threads,
      logSeverityLevel: 3,
      // A plan is kept for each shape of input, and photos come in many shapes.
      enableMemPattern: false,
      // Threads that spin after their pass would take cores from the other lanes.
      extra: { session: { force_spinning_stop: '1' } },
    }));
  sessions.set(key, session);
  return session;
}

async function answer(request: LaneRequest): Promise<LaneReply> {
  const { inputs } = request;
  try {
    const session = await sessionOf(request);
    const outputs: Outputs = {};
    if (!inputs) return { outputs };
    const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [name, new Tensor(data, dims)]);
    for (const [name, { data, dims }] of Object.entries(await session.run(Object.fromEntries(feeds)))) {
      outputs[name] = { data: data as Float32Array, dims };
    }
    return { outputs };
  } catch (error) {
    return { error: messageOf(error), isDamaged: error === DAMAGED };
  }
}

// Node would write its cache of compiled code on exit, and a lane is killed instead.
flushCompileCache();

// Requests and the database need a core for a moment, and should not queue for one behind a pass.
// Only root may raise a priority, so one that is lower already stays.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

// Ctrl-C and service managers signal the whole group. The server may still be finishing a scan, so a lane
// lives until its parent ends it or goes away.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
process.on('message', async (request: LaneRequest) => {
  process.send?.(await answer(request), (error: Error | null) => error && process.exit());
});

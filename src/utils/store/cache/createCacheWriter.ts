import pLimit from 'p-limit';
import { failureOf, type Failure } from '../../api/failure';
import type { RootState } from '../reducer';
import { RESULT_PREFIX, SECTIONS } from './sections';
import { removeValues, writeOnlyCopy, writeValue } from './storage';

function valuesOf(state: RootState): [name: string, value: unknown][] {
  const sections = Object.entries(SECTIONS).map(([name, select]): [string, unknown] => [name, select(state)]);
  const results = Object.entries(state.results)
    .filter(([, result]) => result.reply.status === 'done')
    .map(([scanId, result]): [string, unknown] => [RESULT_PREFIX + scanId, result]);
  return [...sections, ...results];
}

/** A full store gives up scan results first, and then, for unsynced work alone, all that the server can send again. */
async function writeMakingRoom(userId: string, name: string, value: unknown): Promise<boolean> {
  const evictions = [(other: string) => other.startsWith(RESULT_PREFIX)];
  if (name === 'unsynced') evictions.push((other) => other === 'saved' || other === 'scans');
  const write = (): Promise<void> => (name === 'unsynced' ? writeOnlyCopy : writeValue)(userId, name, value);
  let attempt = write();
  for (const evicts of evictions)
    attempt = attempt.catch(() => removeValues((_, other) => evicts(other)).then(write));
  return attempt.then(
    () => true,
    () => false,
  );
}

/** Makes the function that stores what has changed. It answers with whether the unsynced work is safe. */
export function createCacheWriter(
  getState: () => RootState,
  onFailure: (failure: Failure) => void,
): () => Promise<boolean> {
  const inTurn = pLimit(1);
  const written = new Map<string, unknown>();
  let owner: string | null = null;
  let safe = true;
  let next: { state: RootState; done: Promise<boolean> } | null = null;

  async function write(state: RootState): Promise<boolean> {
    if (state.app.userId !== owner) written.clear();
    owner = state.app.userId;
    if (!owner) return safe;
    for (const [name, value] of valuesOf(state)) {
      if (value === undefined || written.get(name) === value) continue;
      written.set(name, value);
      const stored = await writeMakingRoom(owner, name, value);
      if (name !== 'unsynced') continue;
      if (safe && !stored) onFailure(failureOf('storage_full'));
      safe = stored;
      if (!stored) written.delete(name);
    }
    return safe;
  }

  return () => {
    const state = getState();
    // Changes that come while a write waits join it, unless that would skip the last state of a closed session.
    if (next?.state.app.userId === state.app.userId) {
      next.state = state;
      return next.done;
    }
    const turn = {
      state,
      done: inTurn((): Promise<boolean> => {
        if (next === turn) next = null;
        return write(turn.state);
      }),
    };
    next = turn;
    return turn.done;
  };
}

import { sql } from 'kysely';
import { Refusal } from '../../errors.ts';
import type { Services } from '../../services.ts';
import type { Detector, Vision } from '../../vision/types.ts';

type Needs = Pick<Services, 'db' | 'settings' | 'now'>;

/** A scan with Claude spends most of its time waiting for the reply. */
const CLAUDE_SCANS_PER_THREAD = 4;

export interface ChosenDetector {
  /** `mayLeave` runs just before the photo goes to Claude, and throws to keep it here. */
  detector(mayLeave?: () => Promise<void>): Detector;
  /** How many scans keep the cores busy without slowing each other for nothing. */
  scansAtOnce: number;
}

async function spendClaudeCall({ db, settings, now }: Needs): Promise<void> {
  const { calls } = await db
    .insertInto('claudeUsage')
    .values({ day: now().toISOString().slice(0, 10), calls: 1 })
    .onConflict((conflict) => conflict.column('day').doUpdateSet({ calls: sql`claude_usage.calls + 1` }))
    .returning('calls')
    .executeTakeFirstOrThrow();
  if (calls > settings.OUTFIT_CLAUDE_DAILY_CALLS) {
    throw new Refusal('overloaded', "Today's calls to Claude are used up (OUTFIT_CLAUDE_DAILY_CALLS).");
  }
}

/** Claude when there is a key, unless the local detector is chosen by name. */
export async function chooseDetector(
  services: Needs,
  { lanes }: Pick<Vision, 'lanes'>,
): Promise<ChosenDetector> {
  const { settings } = services;
  const { OUTFIT_DETECTOR, ANTHROPIC_API_KEY: apiKey } = settings;
  if (OUTFIT_DETECTOR === 'claude' && !apiKey) {
    throw new Refusal('bad_request', 'OUTFIT_DETECTOR is claude, but ANTHROPIC_API_KEY is not set.');
  }
  if (OUTFIT_DETECTOR === 'local' || !apiKey) {
    // One more than the lanes, so that none stands idle while a scan reads or writes.
    return { detector: () => (view) => view.detect(), scansAtOnce: lanes + 1 };
  }

  const { createClaudeDetector } = await import('../../vision/claude/createClaudeDetector.ts');
  return {
    detector: (mayLeave) =>
      createClaudeDetector({
        apiKey,
        baseUrl: settings.ANTHROPIC_BASE_URL,
        model: settings.ANTHROPIC_MODEL,
        async beforeRequest() {
          await mayLeave?.();
          await spendClaudeCall(services);
        },
      }),
    scansAtOnce: settings.OUTFIT_THREADS * CLAUDE_SCANS_PER_THREAD,
  };
}

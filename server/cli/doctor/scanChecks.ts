import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { MAX_BUDGET } from '../../../core/budget.ts';
import { SCAN_DEADLINE_MS } from '../../../core/limits.ts';
import { counted } from '../../catalogue/importing/describeReport.ts';
import { currentRates } from '../../catalogue/rates/currentRates.ts';
import { findMatches } from '../../catalogue/search/findMatches.ts';
import type { Shopper } from '../../catalogue/search/types.ts';
import type { Db } from '../../db/tables.ts';
import { messageOf } from '../../errors.ts';
import { readLink } from '../../links/readLink.ts';
import type { GuardedFetch } from '../../outbound/guardedFetch.ts';
import { analysePhoto, type Analysis } from '../../scans/worker/analysePhoto.ts';
import { createClaudeDetector } from '../../vision/claude/createClaudeDetector.ts';
import { modelSpecs } from '../../vision/models.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import { modelPath } from '../../vision/runtime/prepareModel.ts';
import { isIntact } from '../../vision/runtime/seal.ts';
import type { Detector } from '../../vision/types.ts';
import type { CommandContext } from '../CommandContext.ts';
import { failed, failedWith, ok, warning, type Verdict } from './Finding.ts';

const HUB_TIMEOUT_MS = 10_000;
const ANYONE: Shopper = {
  budget: { min: 0, max: MAX_BUDGET, currency: 'USD' },
  style: 'bargain',
  department: 'all',
  signals: [],
  dismissed: [],
};

const secondsSince = (start: number): number => Math.round((performance.now() - start) / 100) / 10;

export async function checkModels({ settings, vision }: CommandContext): Promise<Verdict> {
  const { OUTFIT_MODELS, HF_ENDPOINT } = settings;
  const specs = Object.values(modelSpecs()).map((spec) => ({
    ...spec,
    path: modelPath(spec, OUTFIT_MODELS),
  }));
  for (const { path } of specs) {
    if (existsSync(path) && !(await isIntact(path))) {
      return failed(
        `${path} is damaged, or from an earlier version`,
        'Restart the worker, which makes it again.',
      );
    }
  }

  const absent = specs.find(({ path }) => !existsSync(path));
  if (!absent) {
    return vision().then(
      () => ok(`The models in ${OUTFIT_MODELS} are whole, and load`),
      failedWith('A worker needs Linux or an Arm Mac, and about 2 GB of memory.'),
    );
  }
  const request = { headers: { range: 'bytes=0-0' }, signal: AbortSignal.timeout(HUB_TIMEOUT_MS) };
  const reply = await fetch(`${HF_ENDPOINT}/${absent.weights.path}`, request).catch(() => null);
  await reply?.body?.cancel();
  const detail = `The models are not in ${OUTFIT_MODELS}`;
  return reply?.ok
    ? warning(detail, "A worker's first start downloads them. A machine that runs only serve needs none.")
    : failed(
        `${detail}, and the hub ${reply ? `answered ${reply.status}` : 'cannot be reached'}`,
        "Set HF_ENDPOINT to a mirror, or copy another machine's models there.",
      );
}

async function countMatched(db: Db, { version, queryVectors }: Analysis): Promise<number> {
  const rates = await currentRates(db);
  const found = await Promise.all(
    queryVectors.map((own) =>
      findMatches({ db, publicUrl: '' }, { version, queryVectors: own }, ANYONE, rates),
    ),
  );
  return found.filter(({ matches }) => matches.length > 0).length;
}

/** One scan as a worker makes it, but that the call to Claude is not entered in the day's count. */
export async function checkPhoto(
  context: CommandContext,
  file: string,
  db: Db | undefined,
  models: Verdict,
): Promise<Verdict> {
  if (models.status !== 'ok')
    return failed('A scan needs the models', 'Run this where a worker has started.');
  const {
    OUTFIT_DETECTOR,
    ANTHROPIC_API_KEY: apiKey,
    ANTHROPIC_BASE_URL: baseUrl,
    ANTHROPIC_MODEL: model,
  } = context.settings;
  let tokens: { input: number; output: number } | undefined;
  const detector: Detector =
    apiKey && OUTFIT_DETECTOR !== 'local'
      ? createClaudeDetector({
          apiKey,
          baseUrl,
          model,
          onUsage: (usage) => (tokens = { input: usage.input_tokens, output: usage.output_tokens }),
        })
      : (view) => view.detect();

  const photo = await readFile(resolve(context.cwd, file))
    .then(normalisePhoto)
    .catch((error: Error) => error);
  if (photo instanceof Error)
    return failed(`${file}: ${photo.message}`, 'Give --photo a photo of an outfit.');
  try {
    const start = performance.now();
    const signal = AbortSignal.any([context.signal, AbortSignal.timeout(SCAN_DEADLINE_MS)]);
    const analysis = await analysePhoto(photo, { vision: await context.vision(), detector, signal });
    const matched = db && (await countMatched(db, analysis));
    const data = { seconds: secondsSince(start), items: analysis.items.length, matched, tokens };

    const detail = [
      `${counted(data.items, 'item')} in ${data.seconds} s${db ? `, ${matched} with matches` : ''}`,
      tokens
        ? `${model} took ${tokens.input} tokens in and ${tokens.output} out`
        : 'The local detector found them',
    ].join('. ');
    return { ...(data.items > 0 ? ok(detail) : warning(detail, 'Try a photo that shows an outfit.')), data };
  } catch (error) {
    return failedWith(
      "Check the key's credit and limits in Anthropic's console, and that ANTHROPIC_MODEL is Claude 4.7 or later.",
    )(error);
  }
}

export async function checkLink({ fetch, signal }: CommandContext, link: string): Promise<Verdict> {
  const answers = new Set<string>();
  const watched: GuardedFetch = async (address, limits) => {
    const reply = await fetch(address, limits).catch((error) => {
      answers.add(messageOf(error));
      throw error;
    });
    answers.add(`${reply.url.host} answered ${reply.status}`);
    return reply;
  };
  const start = performance.now();
  return readLink(watched, link, signal).then(
    ({ photo }) =>
      ok(`${link} gives a picture of ${photo.width} × ${photo.height} in ${secondsSince(start)} s`),
    () =>
      failed(
        `${link} gives no picture: ${[...answers].join('; ') || 'it is not a link'}`,
        "If it opens in a private browser window, its site turns this server's address away. Shoppers are then asked for a photo.",
      ),
  );
}

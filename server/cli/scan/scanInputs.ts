import pLimit from 'p-limit';
import type { Point } from '../../../core/api/scans.ts';
import { MAX_BUDGET } from '../../../core/budget.ts';
import type { Sizes } from '../../../core/sizes.ts';
import type { Category, Style } from '../../../core/taxonomy.ts';
import { currentRates } from '../../catalogue/rates/currentRates.ts';
import type { Shopper } from '../../catalogue/search/types.ts';
import { applySales } from '../../catalogue/upkeep/applySales.ts';
import { Refusal } from '../../errors.ts';
import { eraseExpired } from '../../outside/lifetime.ts';
import type { CommandServices } from '../../services.ts';
import type { Detector, Vision } from '../../vision/types.ts';
import { chooseDetector } from '../../scans/worker/chooseDetector.ts';
import { scanInput, type InputResult } from './scanInput.ts';

export interface ScanOptions {
  min: number;
  max?: number;
  total?: number;
  currency: string;
  size?: Sizes;
  knownSizeOnly?: true;
  country?: string;
  newOnly?: true;
  style: Style;
  /** Each photo shows one item of this category. */
  as?: Category;
  /** Only the piece at this point is wanted. */
  at?: Point;
}

function directedDetector({ as: category, at: point }: ScanOptions): Detector | undefined {
  if (category) return async (view) => [await view.detectAs(category)];
  if (point) return async (view) => [await view.detectAt({ point })].filter((seen) => seen !== null);
  return undefined;
}

/** Scans several inputs at once, so that all cores stay busy, and yields their results in order. */
export async function* scanInputs(
  inputs: readonly string[],
  options: ScanOptions,
  {
    services,
    vision,
    cwd,
    signal,
  }: { services: CommandServices; vision: Vision; cwd: string; signal: AbortSignal },
): AsyncGenerator<InputResult & { input: string }> {
  const {
    min,
    max = MAX_BUDGET,
    total,
    currency,
    style,
    size: sizes,
    knownSizeOnly,
    country,
    newOnly,
  } = options;
  // No worker may be running to start and end sales, or to erase outside products.
  await applySales(services.db, services.now());
  await eraseExpired(services);
  const rates = await currentRates(services.db);
  if (!rates.perEuro[currency])
    throw new Refusal('bad_request', `There is no exchange rate for ${currency}.`);
  const shopper: Shopper = {
    budget: { min, max, currency },
    style,
    department: 'all',
    sizes,
    knownSizeOnly,
    country,
    newOnly,
    // Another process may have the key, so its products are passed over and not erased.
    ownShopsOnly: !services.settings.CHANNEL3_API_KEY,
    signals: [],
    dismissed: [],
  };

  // A known category or point needs no Claude, so the photo stays on this machine.
  const directed = directedDetector(options);
  const settings = directed ? { ...services.settings, OUTFIT_DETECTOR: 'local' as const } : services.settings;
  const chosen = await chooseDetector({ ...services, settings }, vision);
  const detector = directed ?? chosen.detector();

  const scanner = { services, vision, detector, isPointed: !!options.at, shopper, total, rates, cwd, signal };
  const limit = pLimit(chosen.scansAtOnce);
  const results = inputs.map((input) => limit(() => scanInput(input, scanner)));
  // An interruption rejects them all, and only the first is awaited.
  for (const result of results) result.catch(() => {});
  for (const input of inputs) yield { input, ...(await results.shift()!) };
}

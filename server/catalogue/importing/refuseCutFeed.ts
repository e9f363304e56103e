// A table has no closing mark, so one that is cut off reads as a whole one. What the shop had before gives it away.
import { HOUR_MS } from '../../../core/limits.ts';
import { FeedError } from '../feed/FeedError.ts';
import type { StoredShop } from '../shops.ts';
import { describeSkips } from './describeReport.ts';
import type { Losses } from './matchStored.ts';
import type { Spool } from './Spool.ts';

/** A daily refresh comes a little early, and a second try by hand confirms nothing. */
const NEXT_DAY_MS = 20 * HOUR_MS;
/** Takes in yesterday's refresh, even if today's is late. */
const LAST_DAY_MS = 36 * HOUR_MS;
/** As a share of the shop's products. */
const AGREEMENT = 0.05;

/** The feed would drop over half of its shop's products. */
export class FeedShrank extends FeedError {
  readonly shrinkage: Pick<StoredShop, 'shrunkAt' | 'shrunkBy'>;

  constructor(message: string, shrinkage: FeedShrank['shrinkage']) {
    super(message);
    this.shrinkage = shrinkage;
  }
}

/** A price of 129.00 may have been cut to 12. */
export function refuseCutTable({ tableEnd: before }: StoredShop, { tableEnd: end }: Spool): void {
  if (!before || !end || end.hasLineBreak) return;
  const isSameRow = end.lastRow === before.lastRow;
  if (isSameRow && end.lastCell === before.lastCell) return;
  if (!before.hasLineBreak && !(isSameRow && before.lastCell.startsWith(end.lastCell))) return;
  const sign = before.hasLineBreak ? 'has lost its final line break' : 'has lost the end of its last cell';
  throw new FeedError(
    `The feed looks cut off: it ${sign}, so nothing was changed. If its last row is whole, use --force.`,
  );
}

/** Losses add up, or a few cuts of just under half would empty a shop. Those of an unfinished import were accepted. */
export function countsLossesFrom(shop: StoredShop | undefined, now: Date): Date {
  if (shop?.importing) return now;
  return new Date(Math.max(now.getTime() - LAST_DAY_MS, shop?.lossAcceptedAt?.getTime() ?? 0));
}

export const isShrinking = ({ live, dropped, droppedBefore }: Losses): boolean =>
  dropped > 0 && dropped + droppedBefore > (live + droppedBefore) / 2;

/** A file that is cut off is seldom cut at the same place on the next day, so a loss that repeats is believed. */
export function refuseShrinking(shop: StoredShop, losses: Losses, spool: Spool, now: Date): void {
  if (!isShrinking(losses)) return;
  const { live, dropped, droppedBefore } = losses;
  const agrees = shop.shrunkBy !== null && Math.abs(dropped - shop.shrunkBy) <= live * AGREEMENT;
  const shrunkAt = agrees ? shop.shrunkAt! : now;
  if (now.getTime() - shrunkAt.getTime() >= NEXT_DAY_MS) return;
  const before = droppedBefore > 0 ? `, after ${droppedBefore} more in the last day` : '';
  const refusal = `This feed would drop ${dropped} of the ${live} products of ${shop.name}${before}, so nothing was changed. If that is right, use --force.`;
  throw new FeedShrank([refusal, ...describeSkips(spool.skipCounts())].join('\n'), {
    shrunkAt,
    shrunkBy: dropped,
  });
}

// The workers' side of the outside search: asking, storing what comes back, and embedding it.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type Updateable } from 'kysely';
import pLimit from 'p-limit';
import { embedDue } from '../catalogue/embedding/embedDue.ts';
import { dueRows, hasAny, IS_OUTSIDE } from '../catalogue/embedding/vectorsDue.ts';
import { messageOf } from '../errors.ts';
import { repeat } from '../repeat.ts';
import type { Services } from '../services.ts';
import type { Vision } from '../vision/types.ts';
import { OutsideFailure, search, type Question } from './channel3.ts';
import { whenWelcome } from './limits.ts';
import { bestOffer, readOffers, storeOffer, type OutsideOffer } from './products.ts';
import { IS_UNCHECKED, readAgain, type Rereading } from './readAgain.ts';
import {
  CLAIM_MS,
  claimRequest,
  keysUnderway,
  OUTSIDE_CHANNEL,
  turnOf,
  type ClaimedRequest,
} from './requests.ts';
import type { OutsideRequestTable } from './tables.ts';

export interface OutsideRun {
  services: Rereading;
  vision: Vision;
  signal: AbortSignal;
}

/** A process starts one request in this long, which keeps it within the service's ten calls a second. */
const PACE_MS = 100;
const REQUESTS_AT_ONCE = 8;
const DOWNLOADS = 6;
/** For all the pictures of one search. */
const PICTURES_MS = 15_000;
/** A notification starts the work at once. Polling covers one that was lost, and a killed worker's claims. */
const IDLE_MS = 2000;

async function change(
  { db }: Rereading,
  key: string,
  changes: Updateable<OutsideRequestTable>,
): Promise<void> {
  await db.updateTable('outsideRequest').set(changes).where('key', '=', key).execute();
}

async function searchOnce(
  services: Rereading,
  { key, reply }: ClaimedRequest,
  question: Question,
): Promise<OutsideOffer[]> {
  if (reply) return JSON.parse(reply);
  const products = await whenWelcome(services, () => search(services.settings, question));
  const offers = products.flatMap((rows) => bestOffer(readOffers(rows, question.country), question) ?? []);
  await change(services, key, {
    reply: JSON.stringify(offers),
    productIds: offers.map(({ id }) => id),
    claimedUntil: new Date(+services.now() + CLAIM_MS),
  });
  return offers;
}

async function storeOffers(
  { services, signal }: OutsideRun,
  key: string,
  offers: OutsideOffer[],
): Promise<void> {
  const inTime = AbortSignal.any([signal, AbortSignal.timeout(PICTURES_MS)]);
  // Read as each product is written, since the shopper may open this item meanwhile.
  const dueAt = sql`coalesce((select due_at from outside_request where key = ${key}), now())`;
  const stored = await pLimit(DOWNLOADS).map(offers, (offer, place) =>
    storeOffer(services, offer, turnOf(dueAt, sql.lit(place)), inTime),
  );
  signal.throwIfAborted();
  if (offers.length > 0 && !stored.includes(true))
    throw new OutsideFailure('None of the pictures of an outside search could be fetched');
}

async function bringBack(services: Rereading, key: string, productId: string): Promise<void> {
  await change(services, key, { productIds: [productId] });
  await readAgain(services, productId);
  const erased = services.db
    .selectFrom('product')
    .select('id')
    .where('id', '=', productId)
    .where(IS_UNCHECKED);
  if (await erased.executeTakeFirst())
    throw new OutsideFailure("An outside product's picture could not be fetched");
}

async function answer(run: OutsideRun, claimed: ClaimedRequest): Promise<void> {
  const { services, signal } = run;
  const { key, request } = claimed;
  const ended = { request: null, reply: null };
  try {
    if ('productId' in request) await bringBack(services, key, request.productId);
    else await storeOffers(run, key, await searchOnce(services, claimed, request.question));
    await change(services, key, { ...ended, state: 'answered' });
  } catch (error) {
    if (signal.aborted) return change(services, key, { claimedUntil: null });
    services.log.warn(`The outside search failed: ${messageOf(error)}`);
    await change(services, key, { ...ended, state: 'failed' });
  }
}

/** Answers requests and embeds their products, beside any other process that does, for as long as it is needed. */
export async function workWhile(run: OutsideRun, isNeeded: () => Promise<boolean>): Promise<void> {
  const ended = new AbortController();
  const working = { ...run, signal: AbortSignal.any([run.signal, ended.signal]) };
  const failures: unknown[] = [];
  const fail = (error: unknown): void => {
    if (!working.signal.aborted) failures.push(error);
    ended.abort();
  };
  const embedding = embedDue(working, { isOutside: true, isFinished: async () => false }).catch(fail);
  const inHand = new Set<Promise<void>>();
  try {
    do {
      const claimed = inHand.size < REQUESTS_AT_ONCE && (await claimRequest(run.services));
      if (claimed) {
        const work: Promise<void> = answer(working, claimed)
          .catch(fail)
          .finally(() => inHand.delete(work));
        inHand.add(work);
      }
      await sleep(PACE_MS);
    } while (!working.signal.aborted && (await isNeeded()));
  } finally {
    ended.abort();
    await Promise.all([embedding, ...inHand]);
  }
  if (failures.length > 0) throw failures[0];
  run.signal.throwIfAborted();
}

/** Starts a worker's share. Returns the function that waits for the work in hand once the signal has aborted. */
export async function workOutside(
  services: Services,
  vision: Vision,
  signal: AbortSignal,
): Promise<() => Promise<void>> {
  const { db, log, listen, settings } = services;
  if (!settings.CHANNEL3_API_KEY) return async () => {};
  const hasWork = async (): Promise<boolean> =>
    (await hasAny(dueRows(db, vision.recipe.version).where(IS_OUTSIDE))) ||
    (await keysUnderway(services)).size > 0;
  let woken = new AbortController();
  const wake = (): void => woken.abort();
  await listen(OUTSIDE_CHANNEL, wake, wake);
  signal.addEventListener('abort', wake);

  const working = repeat({ name: 'The outside search', pauseMs: 0, log, signal }, async () => {
    await sleep(IDLE_MS, undefined, { signal: woken.signal, ref: false }).catch(() => {});
    woken = new AbortController();
    if (!signal.aborted && (await hasWork())) await workWhile({ services, vision, signal }, hasWork);
  });
  return () => working;
}

// Looks up the items of a scan's result that need it, and says where each stands. The products themselves come by search.
import { sql } from 'kysely';
import type { FixedPick } from '../../core/api/look.ts';
import { shopPath, type MoreShops } from '../../core/api/outside.ts';
import type { Item, Scan } from '../../core/api/scans.ts';
import { hasAccess, statusAt } from '../../core/entitlement.ts';
import { cheaperThan } from '../../core/saving.ts';
import { adoptRecipe } from '../catalogue/embedding/vectorsDue.ts';
import { productLink } from '../catalogue/productLink.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import { sizeFor } from '../catalogue/search/offersOf.ts';
import type { Shopper } from '../catalogue/search/types.ts';
import type { Services } from '../services.ts';
import { questionFor } from './channel3.ts';
import { itemWords } from './itemWords.ts';
import { searchesLeft } from './limits.ts';
import { IS_UNCHECKED } from './readAgain.ts';
import { keyOf, keysUnderway, makeRequests, progressOf } from './requests.ts';
import type { OutsideRequest } from './tables.ts';
import { workWhile, type OutsideRun } from './workOutside.ts';

export type Asking = Pick<Services, 'db' | 'settings' | 'now'>;
type Terms = Pick<Shopper, 'department' | 'country' | 'newOnly' | 'sizes' | 'knownSizeOnly'>;
/** A whole scan, or one of its items in the scan's terms. */
type Result = Pick<Scan, 'status' | 'items' | 'budget' | 'original' | 'look'>;

/** What could be asked for an item. */
interface Lookup {
  itemId: string;
  request: OutsideRequest;
  /** One that is not needed may still be under way: the first close matches come before the last. */
  isNeeded: boolean;
}

const CLOSE_SIMILARITY = 0.65;
const ENOUGH_CLOSE_MATCHES = 3;
/** Of an item's states, the first is told. */
const STATES: MoreShops[] = ['searching', 'unreachable', 'unasked', 'capped'];

/** Null unless they subscribe and allow their photos to be analysed. */
async function termsOfUser({ db, now }: Asking, userId: string): Promise<Terms | null> {
  const row = await db
    .selectFrom('account')
    .innerJoin('entitlement', 'userId', 'account.id')
    .select(['department', 'country', 'newOnly', 'sizes', 'knownSizeOnly', 'status', 'expiresAt'])
    .where((account) => account.and({ userId, consent: true }))
    .executeTakeFirst();
  if (!row) return null;
  const { status, expiresAt, ...terms } = row;
  return hasAccess(statusAt({ status, expiresAt: expiresAt?.toISOString() ?? null }, now())) ? terms : null;
}

async function searchesFor(
  { db }: Asking,
  { items, budget, original }: Result,
  terms: Terms,
): Promise<Lookup[]> {
  const rates = await currentRates(db);
  return items.flatMap((item) => {
    // The service lists no sizes, so nothing that it found could be shown.
    if (terms.knownSizeOnly && sizeFor(terms, item.category)) return [];
    const toBeat = original?.itemId === item.id && original.displayPrice;
    const band = toBeat ? cheaperThan(toBeat, budget) : budget;
    const question = questionFor(itemWords(item), { ...terms, budget: band }, rates);
    const isNeeded =
      item.matches.filter(({ similarity }) => similarity >= CLOSE_SIMILARITY).length < ENOUGH_CLOSE_MATCHES;
    return question ? { itemId: item.id, request: { question }, isNeeded } : [];
  });
}

/** A fixed pick looks lost to search once its lifetime is over, and until it has a vector again. */
async function rereadsFor({ db }: Asking, { items }: Result): Promise<Lookup[]> {
  const lost = items.flatMap((item) => item.lost ?? []);
  if (lost.length === 0) return [];
  const lacksVector = sql`available and not exists (select from product_vector where product_id = id)`;
  const products = await db
    .selectFrom('product')
    .select(['id', sql<boolean>`${IS_UNCHECKED} or ${lacksVector}`.as('isNeeded')])
    .where(
      'id',
      'in',
      lost.map(({ productId }) => productId),
    )
    .where('foundFor', 'is not', null)
    .execute();
  return lost.flatMap(({ itemId, productId }) =>
    products
      .filter(({ id }) => id === productId)
      .map(({ isNeeded }) => ({ itemId, request: { productId }, isNeeded })),
  );
}

async function ask(
  services: Asking,
  userId: string | null,
  lookups: Lookup[],
  openItemId?: string,
): Promise<void> {
  const requests = lookups
    .filter(({ isNeeded }) => isNeeded)
    .map(({ itemId, request }) => ({ request, isOpen: itemId === openItemId }))
    .sort((a, b) => Number(b.isOpen) - Number(a.isOpen));
  if (requests.length > 0) await makeRequests(services, userId, requests);
}

/** `wasUnderway` holds the keys of the requests that the search may have seen only a part of. */
async function withStates<Read extends Result>(
  services: Asking,
  userId: string | null,
  scan: Read,
  lookups: Lookup[],
  wasUnderway: ReadonlySet<string>,
): Promise<Read> {
  if (lookups.length === 0) return scan;
  const keys = lookups.map(({ request }) => keyOf(request));
  const [progress, left] = await Promise.all([progressOf(services, keys), searchesLeft(services, userId)]);
  const told = lookups.flatMap(({ itemId, request, isNeeded }, index): (Lookup & { state: MoreShops })[] => {
    const known = wasUnderway.has(keys[index]!) ? 'searching' : progress.get(keys[index]!);
    if (known === 'answered' || (known !== 'searching' && !isNeeded)) return [];
    const isCapped = known !== 'searching' && 'question' in request && left <= 0;
    return [{ itemId, request, isNeeded, state: isCapped ? 'capped' : (known ?? 'unasked') }];
  });
  const mayReturn = (pick: FixedPick): boolean =>
    told.some(({ request }) => 'productId' in request && request.productId === pick.productId);
  const withState = (item: Item): Item => ({
    ...item,
    lost: item.lost && mayReturn(item.lost) ? undefined : item.lost,
    moreShops: STATES.find((state) =>
      told.some((lookup) => lookup.itemId === item.id && lookup.state === state),
    ),
  });
  const look = scan.look && { ...scan.look, lost: scan.look.lost.filter((pick) => !mayReturn(pick)) };
  return { ...scan, items: scan.items.map(withState), look };
}

/** Reads a shopper's scan. Only with an `openItemId` is anything asked, and the reply never waits for the answer. */
export async function withMoreShops<Read extends Result>(
  services: Asking,
  { userId, openItemId }: { userId: string; openItemId?: string | undefined },
  read: () => Promise<Read>,
): Promise<Read> {
  if (!services.settings.CHANNEL3_API_KEY) return read();
  // Before the search, so that a request which ends meanwhile does not pass an early result off as complete.
  const wasUnderway = await keysUnderway(services);
  const scan = await read();
  if (scan.status !== 'done') return scan;
  const terms = await termsOfUser(services, userId);
  const lookups = [
    ...(await rereadsFor(services, scan)),
    ...(terms ? await searchesFor(services, scan, terms) : []),
  ];
  if (openItemId) await ask(services, userId, lookups, openItemId);
  return withStates(services, userId, scan, lookups, wasUnderway);
}

/** No server need be running to lead from our own address to the shop. */
async function withTrackedLinks(
  { db, publicUrl }: Pick<Services, 'db' | 'publicUrl'>,
  scan: Scan,
): Promise<Scan> {
  const shown = scan.items.flatMap(({ matches, options = [] }) =>
    [...matches, ...options].map(({ id }) => id),
  );
  const products = await db
    .selectFrom('product')
    .select(['id', 'foundUrl'])
    .where((row) => row('id', '=', row.fn.any(row.val(shown))))
    .execute();
  const links = new Map(products.map(({ id, foundUrl }) => [productLink(publicUrl, shopPath(id)), foundUrl]));
  return JSON.parse(
    JSON.stringify(scan),
    (field, value) => (field === 'productUrl' && links.get(value)) || value,
  );
}

/** For a command that has the key. It asks and embeds by itself, and reads the scan again when all has come. */
export async function afterMoreShops(
  run: OutsideRun & { services: Pick<Services, 'publicUrl'> },
  terms: Terms,
  read: () => Promise<Scan>,
): Promise<Scan> {
  const { services, vision } = run;
  await adoptRecipe(services.db, vision.recipe, services.now());
  const first = await read();
  const searches = await searchesFor(services, first, terms);
  await ask(services, null, searches, first.items[0]?.id);
  const keys = searches.map(({ request }) => keyOf(request));
  await workWhile(run, async () => [...(await progressOf(services, keys)).values()].includes('searching'));
  const scan = await read();
  const lookups = await searchesFor(services, scan, terms);
  return withTrackedLinks(services, await withStates(services, null, scan, lookups, new Set()));
}

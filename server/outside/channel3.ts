// All that is particular to Channel3's product search. The shapes are those of its makers' package, channel3-sdk 4.5.0.
import * as z from 'zod';
import { convertBudget, MAX_BUDGET } from '../../core/budget.ts';
import type { Rates } from '../../core/money.ts';
import type { Fields } from '../catalogue/feed/FeedRow.ts';
import { requestedWait } from '../catalogue/feed/politeFetch.ts';
import type { Shopper } from '../catalogue/search/types.ts';
import type { Settings } from '../settings.ts';

export type Channel3Settings = Pick<Settings, 'CHANNEL3_API_KEY' | 'CHANNEL3_URL'>;

/** Everything that a search tells the service. */
export interface Question extends Pick<Shopper, 'budget' | 'department'> {
  words: string;
  country: string;
  newOnly: boolean;
}

/** A product at one retailer, as a feed would list it. Its `id` is the service's, and the same at every retailer. */
export interface OutsideRow extends Fields {
  id: string;
  group: string;
  retailer: string;
}

/** The service gave no usable answer. The message is for the operator, and quotes neither the key nor the reply. */
export class OutsideFailure extends Error {
  /** How long the service asked to be left alone. */
  readonly waitMs: number | undefined;

  constructor(message: string, waitMs?: number) {
    super(message);
    this.waitMs = waitMs;
  }
}

/** The countries that it serves, by currency. The first stands in for a shopper who has named none; EU is all of the euro's. */
const COUNTRIES: Record<string, string[]> = {
  USD: ['US'],
  CAD: ['CA'],
  GBP: ['GB'],
  AUD: ['AU'],
  EUR: ['EU', 'IE', 'DE', 'AT', 'FR', 'BE', 'IT', 'ES', 'NL', 'FI', 'PT', 'GR'],
  SEK: ['SE'],
  CZK: ['CZ'],
  RON: ['RO'],
  CHF: ['CH'],
  PLN: ['PL'],
};
const GENDERS = { women: 'female', men: 'male', all: undefined };
const STATUSES: Record<number, string> = {
  401: 'refused the key',
  402: 'wants payment for more searches',
  422: 'refused the request',
  429: 'is getting too many calls',
};
const PRODUCTS_PER_SEARCH = 20;
const OFFERS_READ = 20;
const TIMEOUT_MS = 8000;
const MAX_REPLY_BYTES = 2e6;
const DEFAULT_WAIT_MS = 1000;

const offerSchema = z.object({
  url: z.string(),
  domain: z.string().regex(z.regexes.hostname),
  price: z.object({ price: z.number(), compare_at_price: z.number().nullish(), currency: z.string().max(3) }),
  availability: z.string(),
  condition: z.string().nullish(),
});

const productSchema = z.object({
  id: z.string().regex(/^(?!\.+$)[!-~]{1,200}$/),
  title: z.string(),
  brands: z.array(z.object({ name: z.string() })).nullish(),
  images: z.array(z.object({ url: z.string(), is_main_image: z.boolean().nullish() })).nullish(),
  category: z
    .object({ title: z.string(), path: z.array(z.object({ title: z.string() })).nullish() })
    .nullish(),
  gender: z.string().nullish(),
  age: z.string().nullish(),
  variants: z
    .object({
      options: z.array(z.object({ values: z.array(z.object({ product_id: z.string().nullish() })) })),
    })
    .nullish()
    .catch(null),
  offers: z.array(offerSchema.nullable().catch(null)).nullish(),
});

/** One malformed product does not spoil the rest. */
const searchReplySchema = z.object({ products: z.array(productSchema.nullable().catch(null)) });

const currencyOf = (country: string): string | undefined =>
  Object.keys(COUNTRIES).find((currency) => COUNTRIES[currency]!.includes(country));

/** The question in the country's own currency. Null for a country that the service does not know. */
export function questionFor(
  words: string,
  shopper: Pick<Shopper, 'budget' | 'department' | 'country' | 'newOnly'>,
  rates: Rates,
): Question | null {
  const country = shopper.country ?? COUNTRIES[shopper.budget.currency]?.[0] ?? 'US';
  const currency = currencyOf(country);
  const budget = currency && convertBudget(shopper.budget, currency, rates);
  if (!budget) return null;
  if (shopper.budget.max === MAX_BUDGET) budget.max = MAX_BUDGET;
  return { words, country, budget, department: shopper.department, newOnly: !!shopper.newOnly };
}

function rowsOf({
  id,
  title,
  brands,
  images,
  category,
  gender,
  age,
  variants,
  offers,
}: z.infer<typeof productSchema>): OutsideRow[] {
  // Each colour is a product of its own, which names the others.
  const family =
    variants?.options.flatMap(({ values }) => values.flatMap((value) => value.product_id || [])) ?? [];
  const product = {
    id,
    group: [id, ...family].sort()[0]!,
    title,
    brand: brands?.[0]?.name,
    image: (images?.find((image) => image.is_main_image) ?? images?.[0])?.url,
    productType: category?.path?.map((step) => step.title).join(' > ') || category?.title,
    gender: gender ?? undefined,
    // It calls a product of unknown age an adult's, which must not silence a title that says otherwise.
    ageGroup: age && age !== 'adult' ? age : undefined,
  };
  const inStock = (offers ?? []).flatMap((offer) => (offer?.availability === 'InStock' ? offer : []));
  return inStock.slice(0, OFFERS_READ).map(({ url, domain, price, condition }) => ({
    ...product,
    retailer: domain.toLowerCase().replace(/^www\./, ''),
    link: url,
    price: price.price.toFixed(2),
    formerPrice: price.compare_at_price?.toFixed(2),
    currency: price.currency,
    condition: condition ?? undefined,
  }));
}

async function readJson({ body }: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    if ((bytes += chunk.length) > MAX_REPLY_BYTES)
      throw new OutsideFailure(`Channel3 sent over ${MAX_REPLY_BYTES / 1e6} MB`);
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}

/** A POST if there is a body. A GET's 404 is null. */
async function call<T>(
  { CHANNEL3_API_KEY, CHANNEL3_URL }: Channel3Settings,
  path: string,
  schema: z.ZodType<T>,
  body?: object,
): Promise<T | null> {
  try {
    const response = await fetch(CHANNEL3_URL + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'x-api-key': CHANNEL3_API_KEY!, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      // fetch would carry the key along to any host.
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return schema.parse(await readJson(response));
    await response.body?.cancel();
    const { status } = response;
    if (status === 404 && !body) return null;
    const waitMs = status === 429 ? (requestedWait(response) ?? DEFAULT_WAIT_MS) : undefined;
    throw new OutsideFailure(`Channel3 ${STATUSES[status] ?? 'failed'} (${status})`, waitMs);
  } catch (error) {
    if (error instanceof OutsideFailure) throw error;
    if (error instanceof SyntaxError || error instanceof z.ZodError)
      throw new OutsideFailure("Channel3's reply is not the JSON that it documents");
    const isSlow = (error as Error).name === 'TimeoutError';
    throw new OutsideFailure(
      isSlow ? `Channel3 took over ${TIMEOUT_MS / 1000} s` : 'Channel3 could not be reached',
    );
  }
}

/** For each product, best first, the rows of the retailers that have it in stock. */
export async function search(
  settings: Channel3Settings,
  { words, country, budget, department, newOnly }: Question,
): Promise<OutsideRow[][]> {
  const reply = await call(settings, '/v1/search', searchReplySchema, {
    query: words,
    limit: PRODUCTS_PER_SEARCH,
    filters: {
      price: { min_price: budget.min, max_price: budget.max < MAX_BUDGET ? budget.max : undefined },
      gender: GENDERS[department],
      age: ['adult'],
      conditions: newOnly ? ['new'] : ['new', 'used'],
    },
    config: { country, currency: budget.currency },
  });
  return reply!.products.slice(0, PRODUCTS_PER_SEARCH).map((product) => (product ? rowsOf(product) : []));
}

/** It costs nothing. Empty if nobody in that country has the product in stock. */
export async function readProduct(
  settings: Channel3Settings,
  id: string,
  country: string,
): Promise<OutsideRow[]> {
  const query = new URLSearchParams({ country, currency: currencyOf(country)! });
  const product = await call(settings, `/v1/products/${encodeURIComponent(id)}?${query}`, productSchema);
  return product ? rowsOf(product) : [];
}

/** One search, which is charged for. It throws unless the key works. */
export async function tryKey(settings: Channel3Settings): Promise<void> {
  await call(settings, '/v1/search', searchReplySchema, { query: 'dress', limit: 1 });
}

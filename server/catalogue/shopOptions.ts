// What the operator states of a shop, beside its name and its feed.
import { sourceUrl } from './feed/FeedSource.ts';
import type { Shop, StoredShop } from './shops.ts';

export const OPTION_FLAGS = {
  currency: 'currency',
  site: 'site',
  sizeSystem: 'size-system',
  columns: 'column',
  headers: 'header',
  tier: 'tier',
  shipsTo: 'ships-to',
} as const;
export type ShopOption = keyof typeof OPTION_FLAGS;
export const SHOP_OPTIONS = Object.keys(OPTION_FLAGS) as ShopOption[];

type Options = Pick<StoredShop, ShopOption>;

const optionsBy = (valueOf: (option: ShopOption) => unknown): Options =>
  Object.fromEntries(SHOP_OPTIONS.map((option) => [option, valueOf(option) ?? null])) as Options;

export const optionsOf = (shop: Shop): Options => optionsBy((option) => shop[option]);

/** As on the command line, but with only the names of headers, whose values are secrets. */
export function flagsOf({ columns, headers, ...others }: Options): string {
  const values: Record<ShopOption, unknown> = {
    ...others,
    columns: columns && Object.entries(columns).map((pair) => pair.join('=')),
    headers: headers && Object.keys(headers),
  };
  return SHOP_OPTIONS.flatMap((option) =>
    values[option] ? `--${OPTION_FLAGS[option]} ${values[option]}` : [],
  ).join(' ');
}

/** An option that is undefined stays as it was, and one that is null is cleared. Headers never go to another origin. */
export function withEarlierOptions(
  shop: Shop,
  before: StoredShop | undefined,
  note: (message: string) => void,
): Shop {
  if (!before || before.sample || shop.sample) return shop;
  const kept = optionsBy((option) => (shop[option] === undefined ? before[option] : null));
  if (kept.headers && sourceUrl(shop.source).origin !== sourceUrl(before.source).origin) {
    kept.headers = null;
    note('The feed has moved to another origin, so its --header is not kept.');
  }
  if (flagsOf(kept)) note(`Keeping ${flagsOf(kept)}. To drop an option, use --clear.`);
  return { ...shop, ...optionsBy((option) => shop[option] ?? kept[option]) };
}

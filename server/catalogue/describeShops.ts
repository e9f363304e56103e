import type { Db } from '../db/tables.ts';
import { describeSource } from './feed/FeedSource.ts';
import { counted } from './importing/describeReport.ts';
import { flagsOf } from './shopOptions.ts';
import { FAILING_DAYS, type StoredShop } from './shops.ts';

const minuteOf = (time: Date): string => `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;

function describeState({
  importing,
  refreshedAt,
  picturesToRetry,
  error,
  failingSince,
}: StoredShop): string[] {
  const lines = [];
  if (refreshedAt) lines.push(`Refreshed ${minuteOf(refreshedAt)}`);
  if (importing) lines.push('An import is under way, or was interrupted and will resume');
  if (picturesToRetry > 0) lines.push(`${counted(picturesToRetry, 'picture')} will be tried again`);
  if (error) lines.push(`The last refresh failed: ${error.split('\n')[0]}`);
  if (failingSince)
    lines.push(
      `Failing since ${minuteOf(failingSince)}. After ${FAILING_DAYS} days its products stop matching`,
    );
  return lines;
}

function describeOptions(shop: StoredShop): string[] {
  const flags = flagsOf(shop);
  return flags ? [`Options: ${flags}`] : [];
}

export async function describeShops(db: Db): Promise<string[]> {
  const shops = await db
    .selectFrom('shop')
    .selectAll()
    .select(({ selectFrom, fn }) =>
      selectFrom('product')
        .select(fn.countAll<number>().as('count'))
        .whereRef('shopId', '=', 'shop.id')
        .where('available', '=', true)
        .as('products'),
    )
    .orderBy('name')
    .execute();
  return shops.map((shop) =>
    [
      `${shop.name}${shop.sample ? ' (sample)' : ''}: ${counted(shop.products ?? 0, 'product')}`,
      `Feed: ${describeSource(shop.source)}`,
      ...describeOptions(shop),
      ...describeState(shop),
    ].join('\n  '),
  );
}

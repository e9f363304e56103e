import { resolve } from 'node:path';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { hasControls } from '../../core/controlCharacters.ts';
import { isCountry } from '../../core/countries.ts';
import { isCurrency } from '../../core/money.ts';
import { TIERS, type Tier } from '../../core/taxonomy.ts';
import { describeShops } from '../catalogue/describeShops.ts';
import { UnknownCurrency } from '../catalogue/feed/FeedError.ts';
import { MAPPABLE } from '../catalogue/feed/FeedRow.ts';
import { isAddress, type FeedSource } from '../catalogue/feed/FeedSource.ts';
import { UnknownSite } from '../catalogue/feed/shopifyRows.ts';
import type { ImportRun } from '../catalogue/importing/applyFeed.ts';
import { describeReport, describeSkips } from '../catalogue/importing/describeReport.ts';
import { addShop, refreshShop } from '../catalogue/importing/importShop.ts';
import type { Spool } from '../catalogue/importing/Spool.ts';
import { spoolFeed } from '../catalogue/importing/spoolFeed.ts';
import { printCheckJson, printCheckSummary } from '../catalogue/printCheck.ts';
import { OPTION_FLAGS, SHOP_OPTIONS, type ShopOption } from '../catalogue/shopOptions.ts';
import { findShop, removeShop, shopIdOf, type Shop } from '../catalogue/shops.ts';
import type { Db } from '../db/tables.ts';
import { messageOf, Refusal } from '../errors.ts';
import type { CommandContext } from './CommandContext.ts';

interface FeedOptions {
  currency?: string;
  site?: string;
  sizeSystem?: string;
  column?: Record<string, string>;
  header?: string[];
}

interface AddOptions extends FeedOptions {
  name: string;
  tier?: Tier;
  shipsTo?: string[];
  clear?: ShopOption[];
  force?: boolean;
}

const NAME_LENGTH = 60;
const NO_SHOPS = 'There are no shops. Add one with: outfit shops add <file or URL> --name NAME';

function parseName(value: string): string {
  const name = value.trim();
  if (name && name.length <= NAME_LENGTH && !hasControls(name)) return name;
  throw new InvalidArgumentError(`Use 1 to ${NAME_LENGTH} characters, on one line.`);
}

function parseCurrency(value: string): string {
  if (isCurrency(value.toUpperCase())) return value.toUpperCase();
  throw new InvalidArgumentError('Use an ISO 4217 code, such as USD.');
}

function parseSite(value: string): string {
  const url = URL.parse(value);
  if (url?.protocol.startsWith('http')) return url.origin;
  throw new InvalidArgumentError('Use an address such as https://shop.example.');
}

function parseCountries(value: string): string[] {
  const codes = value.split(',').map((code) => code.trim().toUpperCase().replace(/^UK$/, 'GB'));
  if (codes.every(isCountry)) return [...new Set(codes)];
  throw new InvalidArgumentError('Use the two-letter codes of countries, such as US,CA.');
}

function parseSizeSystem(value: string): string {
  if (/^(US|UK|EU)$/i.test(value)) return value.toUpperCase();
  throw new InvalidArgumentError('Use US, UK or EU.');
}

function addCleared(value: string, earlier: ShopOption[] = []): ShopOption[] {
  const named = value.split(',').map((flag) => {
    const option = SHOP_OPTIONS.find((one) => OPTION_FLAGS[one] === flag.trim().replace(/^--/, ''));
    if (option) return option;
    throw new InvalidArgumentError(`Use any of ${Object.values(OPTION_FLAGS).join(', ')}.`);
  });
  return [...earlier, ...named];
}

function addColumn(value: string, earlier: Record<string, string> = {}): Record<string, string> {
  const [, name = '', heading] = /^\s*(\w+)\s*=\s*(\S.*)$/.exec(value) ?? [];
  const wanted = name.toLowerCase().replace(/^image$/, 'image_link');
  if (heading && Object.hasOwn(MAPPABLE, wanted)) return { ...earlier, [wanted]: heading };
  throw new InvalidArgumentError(
    `Use FIELD=HEADING, where FIELD is one of ${Object.keys(MAPPABLE).join(', ')}.`,
  );
}

/** Not left to Commander, whose refusal would repeat the secret. */
function parseHeader(header: string): [string, string] {
  const [, name, value] = /^([\w-]+):\s*([!-~][ -~]*)$/.exec(header.trim()) ?? [];
  if (name && value) return [name.toLowerCase(), value];
  throw new Refusal(
    'bad_request',
    'Write a header on one line, as in --header "Authorization: Bearer TOKEN".',
  );
}

function sourceOf(
  feed: string,
  cwd: string,
  { currency, site, sizeSystem, column, header }: FeedOptions,
): FeedSource {
  const source = isAddress(feed) ? feed : resolve(cwd, feed);
  return {
    source,
    currency,
    site,
    sizeSystem,
    columns: column,
    headers: header && Object.fromEntries(header.map(parseHeader)),
  };
}

async function importRun(context: CommandContext): Promise<ImportRun> {
  const { signal, note } = context;
  return { services: await context.services(), vision: () => context.vision(), signal, onProgress: note };
}

async function shopNamed(db: Db, name: string): Promise<Shop> {
  const shop = await findShop(db, shopIdOf(name));
  if (!shop) throw new Refusal('not_found', `There is no shop called "${name}". See: outfit shops list`);
  return shop;
}

async function add(
  context: CommandContext,
  feed: string,
  { name, tier, shipsTo, clear = [], force, ...options }: AddOptions,
): Promise<void> {
  const shop: Shop = {
    ...sourceOf(feed, context.cwd, options),
    id: shopIdOf(name),
    name,
    tier,
    shipsTo,
    sample: false,
  };
  for (const option of clear) {
    if (shop[option])
      throw new Refusal('bad_request', `Give --${OPTION_FLAGS[option]} or clear it, not both.`);
    shop[option] = null;
  }
  context.print(describeReport(shop.name, await addShop(await importRun(context), shop, force)));
}

/** Some files lack a setting that only an import needs. A check names it, and goes on without. */
async function spoolForCheck(source: FeedSource, context: CommandContext): Promise<Spool> {
  const { fetch, signal, note } = context;
  try {
    return await spoolFeed(source, { fetch, signal, onProgress: note });
  } catch (error) {
    if (error instanceof UnknownCurrency) {
      note(`${error.message} This check takes them as USD.`);
      return spoolForCheck({ ...source, currency: 'USD' }, context);
    }
    if (!(error instanceof UnknownSite)) throw error;
    // A check shows no links, so any address will do.
    note(error.message);
    return spoolForCheck({ ...source, site: 'https://shop.invalid' }, context);
  }
}

async function check(
  context: CommandContext,
  feed: string,
  { json, ...options }: FeedOptions & { json?: boolean },
): Promise<void> {
  const { cwd, note, print } = context;
  using spool = await spoolForCheck(sourceOf(feed, cwd, options), context);
  await (json ? printCheckJson : printCheckSummary)(spool, print);
  if (json && spool.skipCounts().length > 0) note(describeSkips(spool.skipCounts()).join('\n'));
}

async function list(context: CommandContext): Promise<void> {
  const shops = await describeShops((await context.services()).db);
  if (shops.length === 0) context.note(NO_SHOPS);
  for (const shop of shops) context.print(shop);
}

async function refresh(context: CommandContext, name: string | undefined, force: boolean): Promise<void> {
  const run = await importRun(context);
  const { db } = run.services;
  const shops =
    name === undefined
      ? await db.selectFrom('shop').selectAll().orderBy('name').execute()
      : [await shopNamed(db, name)];
  if (shops.length === 0) context.note(NO_SHOPS);
  for (const shop of shops) {
    try {
      context.print(describeReport(shop.name, await refreshShop(run, shop.id, force)));
    } catch (error) {
      if (context.signal.aborted) throw error;
      context.note(`${shop.name} was not refreshed, and keeps its products: ${messageOf(error)}`);
      context.fail();
    }
  }
}

async function remove(context: CommandContext, name: string): Promise<void> {
  const { db, now } = await context.services();
  const shop = await shopNamed(db, name);
  await removeShop(db, shop.id, now());
  context.print(`Removed ${shop.name}. Saved finds keep their snapshot.`);
}

export function shopsCommand(program: Command, context: CommandContext): void {
  const shops = program.command('shops').description('manage the shops whose products are searched');
  const force = new Option(
    '--force',
    'take a feed that looks cut off or drops over half of the shop, and fetch every picture again',
  ).default(false);
  const feedCommand = (name: string, description: string): Command =>
    shops
      .command(name)
      .description(description)
      .argument('<feed>', "a product feed's file or URL, or a Shopify shop's /products.json")
      .option('--currency <code>', 'the currency of prices that name none', parseCurrency)
      .option('--site <url>', "the shop's address, for a saved Shopify file", parseSite)
      .option('--size-system <system>', 'US, UK or EU, for sizes that are bare numbers', parseSizeSystem)
      .option(
        '--column <field=heading>',
        "a table's own name for a field, such as title=Produktname (repeatable)",
        addColumn,
      )
      .option(
        '--header <header>',
        'sent only to the host of the feed, such as "Authorization: Bearer TOKEN" (repeatable)',
        (header, earlier: string[] = []) => [...earlier, header],
      );

  feedCommand('add', 'import a feed, and return when it is searchable')
    .requiredOption('--name <name>', 'the name that shoppers see', parseName)
    .addOption(
      new Option('--tier <tier>', 'one tier for all its products, whatever they cost').choices(TIERS),
    )
    .option('--ships-to <countries>', 'the only countries that it ships to, such as US,CA', parseCountries)
    .option(
      '--clear <options>',
      'forget options that the shop was added with before, such as tier,ships-to',
      addCleared,
    )
    .addOption(force)
    .action((feed, options) => add(context, feed, options));
  feedCommand('check', 'read a feed without storing it or fetching pictures')
    .option('--json', 'print every product and skipped row')
    .action((feed, options) => check(context, feed, options));
  shops
    .command('list')
    .description('show each shop and its last refresh')
    .action(() => list(context));
  shops
    .command('refresh')
    .description('read the feed of one shop, or of all, again')
    .argument('[name]')
    .addOption(force)
    .action((name, options) => refresh(context, name, options.force));
  shops
    .command('remove')
    .description("stop matching a shop's products")
    .argument('<name>')
    .action((name) => remove(context, name));
}

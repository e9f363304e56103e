import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Point } from '../../../core/api/scans.ts';
import { MAX_BUDGET } from '../../../core/budget.ts';
import { isCountry } from '../../../core/countries.ts';
import { isCurrency } from '../../../core/money.ts';
import type { Sizes } from '../../../core/sizes.ts';
import { parseSizeOption } from '../../../core/sizesInText.ts';
import { CATEGORIES, STYLES } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import { Refusal } from '../../errors.ts';
import { describeScan } from './describeScan.ts';
import type { ScanOptions } from './scanInputs.ts';
import type { CommandContext } from '../CommandContext.ts';

/** Beyond this many, reading them side by side saves more time than its slower start costs. */
const FEW_PHOTOS = 4;

function amount(text: string): number {
  if (!/^\d+(\.\d+)?$/.test(text) || Number(text) > MAX_BUDGET) {
    throw new InvalidArgumentError('Give an amount such as 30 or 29.99.');
  }
  return Number(text);
}

function point(text: string): Point {
  const [x, y] = /^[\d.]+, ?[\d.]+$/.test(text) ? text.split(',').map(Number) : [];
  if (!(x! <= 1 && y! <= 1)) {
    throw new InvalidArgumentError("Give fractions of the photo's width and height, such as 0.4,0.75.");
  }
  return { x: x!, y: y! };
}

function currency(text: string): string {
  const code = text.toUpperCase();
  if (!isCurrency(code)) throw new InvalidArgumentError('Give an ISO 4217 code, such as USD.');
  return code;
}

function country(text: string): string {
  const code = text.toUpperCase();
  if (!isCountry(code)) throw new InvalidArgumentError('Give an ISO 3166 code, such as US or GB.');
  return code;
}

function sizes(text: string, earlier: Sizes = {}): Sizes {
  const read = parseSizeOption(text);
  if (typeof read === 'string') throw new InvalidArgumentError(read);
  if (earlier[read.category]) throw new InvalidArgumentError(`Give one size for ${read.category}.`);
  return { ...earlier, [read.category]: read.size };
}

/** Titles, descriptions and file names come from outside, and a control character could drive the terminal. */
const forTerminal = (line: string): string => line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

async function hasProducts(db: Db): Promise<boolean> {
  const any = await db
    .selectFrom('product')
    .select('id')
    .where('available', '=', true)
    .where('foundFor', 'is', null)
    .limit(1)
    .execute();
  return any.length > 0;
}

async function scan(
  context: CommandContext,
  inputs: string[],
  options: ScanOptions & { json?: true },
): Promise<void> {
  if (options.min > (options.max ?? Infinity))
    throw new Refusal('bad_request', '--max must not be below --min.');
  // The models load in processes of their own, so they are started first, and the rest opens meanwhile.
  const vision = await context.vision({ fewPhotos: inputs.length <= FEW_PHOTOS });
  const [services, { scanInputs }, { embedIfNobodyDoes }, { isStillReading }] = await Promise.all([
    context.services(),
    import('./scanInputs.ts'),
    import('../../reembed/upkeepVectors.ts'),
    import('../../catalogue/embedding/vectorsDue.ts'),
  ]);
  await embedIfNobodyDoes({ services, vision, signal: context.signal, onProgress: context.note });
  const canMatch = services.settings.CHANNEL3_API_KEY || (await hasProducts(services.db));
  if (!canMatch && !(await isStillReading(services.db, vision.recipe.version))) {
    context.note(
      'The catalogue is empty, so nothing can match. Add a shop: outfit shops add <feed> --name NAME',
    );
  }

  for await (const { input, scan, reason } of scanInputs(inputs, options, { ...context, services, vision })) {
    if (reason !== null) {
      context.note(forTerminal(`${input}: ${reason}`));
      context.fail();
    }
    if (options.json) context.print(JSON.stringify(scan));
    else if (reason === null) {
      const lines = [input, ...describeScan(scan, options.country).map((line) => `  ${line}`)];
      for (const line of lines) context.print(forTerminal(line));
    }
  }
}

export function scanCommand(program: Command, context: CommandContext): void {
  program
    .command('scan')
    .description('find the garments in photos, and lookalikes for each')
    .argument('<photo-or-link...>', 'photo files, or links to posts, pages or pictures')
    .option('--min <amount>', 'the lowest price of an item', amount, 0)
    .option('--max <amount>', 'the highest price of an item (default: none)', amount)
    .option('--total <amount>', 'the most that the whole look may cost; prints a shopping list', amount)
    .option('--currency <code>', 'the currency of the budget and the prices', currency, 'USD')
    .addOption(new Option('--style <style>', 'the tier to favour').choices(STYLES).default('bargain'))
    .addOption(
      new Option('--as <category>', 'each photo shows one item of this category').choices(CATEGORIES),
    )
    .addOption(
      new Option('--at <x,y>', 'only the piece at this point, in fractions of the photo')
        .argParser(point)
        .conflicts('as'),
    )
    .option(
      '--size <category=size>',
      'only what is in stock in this size: top=M, shoes=EU39; repeatable',
      sizes,
    )
    .option('--known-size-only', 'with --size, leave out products whose size would have to be checked')
    .option('--country <code>', 'only shops that ship to this country', country)
    .option('--new-only', 'leave second-hand products out')
    .option('--json', 'print one line of JSON for each input, in order')
    .action((inputs, options) => scan(context, inputs, options));
}

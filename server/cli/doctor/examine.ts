import type { Db } from '../../db/tables.ts';
import { messageOf } from '../../errors.ts';
import { openStore } from '../../storage/openStore.ts';
import type { CommandContext } from '../CommandContext.ts';
import { productionSettings } from '../productionSettings.ts';
import { checkProducts, checkRates, checkShops } from './catalogueChecks.ts';
import { checkDatabase, checkWorker } from './databaseChecks.ts';
import { failed, failedWith, ok, skipped, type Finding, type Verdict } from './Finding.ts';
import { checkApple, checkChannel3, checkClaude, checkPublicUrl, checkRevenueCat } from './vendorChecks.ts';
import { checkLink, checkModels, checkPhoto } from './scanChecks.ts';

export interface DoctorOptions {
  photo?: string;
  link?: string[];
}

type Check = [name: string, verdict: Verdict | Promise<Verdict>];

function checkSettings({ environment }: CommandContext): Verdict {
  try {
    productionSettings(environment);
    return ok('serve and worker have all that they need');
  } catch (error) {
    const faults = messageOf(error).split('\n').slice(1);
    return failed(
      faults.map((line) => line.trim()).join('\n'),
      'serve and worker need these; the demo does not. See docs/deployment.md.',
    );
  }
}

async function checkStore({ settings }: CommandContext): Promise<Verdict> {
  const { S3_BUCKET, OUTFIT_HOME } = settings;
  const store = await openStore(settings, { create: false });
  return store
    .check()
    .then(
      () =>
        ok(
          S3_BUCKET
            ? `The bucket ${S3_BUCKET} answers`
            : `The folder in ${OUTFIT_HOME} is writable and has room`,
        ),
      failedWith(
        S3_BUCKET
          ? 'Check S3_BUCKET, S3_ENDPOINT, AWS_REGION and the credentials, which must be allowed to list, read, write and delete.'
          : "Check OUTFIT_HOME, its volume and its free space. The service's first start makes the folder.",
      ),
    );
}

/** Every check. None migrates, downloads, creates or stores anything. */
export async function examine(
  context: CommandContext,
  { photo, link = [] }: DoctorOptions,
): Promise<Finding[]> {
  await using opened = new AsyncDisposableStack();
  const { verdict: database, db, isCurrent } = await checkDatabase(context, opened);
  const current = isCurrent ? db : undefined;
  const withTables = async (check: (db: Db) => Promise<Verdict>): Promise<Verdict> =>
    current ? check(current) : skipped('It needs the database, at this version');
  const [models, outside] = await Promise.all([checkModels(context), checkChannel3(context)]);
  const searchesOutside = outside?.status === 'ok';

  const checks: Check[] = [
    ['settings', checkSettings(context)],
    ['database', database],
    ['photos', checkStore(context)],
    ['models', models],
    ['worker', db ? checkWorker(db) : skipped('It needs the database')],
    ['public-url', checkPublicUrl(context)],
    ['rates', withTables(checkRates)],
    ['apple', checkApple(context)],
    ['revenuecat', checkRevenueCat(context)],
    ['claude', checkClaude(context)],
    ...(outside ? [['channel3', outside] satisfies Check] : []),
    ['shops', withTables((tables) => checkShops(tables, searchesOutside))],
    ['products', withTables((tables) => checkProducts(tables, searchesOutside))],
    ...link.map((text): Check => ['link', checkLink(context, text)]),
  ];
  const findings = await Promise.all(
    checks.map(async ([check, verdict]) => ({
      check,
      ...(await Promise.resolve(verdict).catch(failedWith('Mend this, and run outfit doctor again.'))),
    })),
  );
  // Last, so that its time is its own.
  if (photo !== undefined)
    findings.push({ check: 'scan', ...(await checkPhoto(context, photo, current, models)) });
  context.signal.throwIfAborted();
  return findings;
}

import { availableParallelism, homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { Refusal } from './errors.ts';

export type Environment = Record<string, string | undefined>;

const text = z.string({ error: 'is not set' });
const address = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
  .transform((url) => url.replace(/\/+$/, ''));
const count = z.coerce.number({ error: 'must be a number' }).int('must be a whole number');
const folder = text.transform((path) => resolve(path));
const list = text.transform((value) => value.split(/[\s,]+/).filter(Boolean));

/** Every setting that has a default or may be left out. `serve` and `worker` require more. */
export const settingsSchema = z.object({
  OUTFIT_HOME: folder.prefault(join(homedir(), '.local', 'share', 'outfit')),
  OUTFIT_MODELS: folder.prefault(join(homedir(), '.cache', 'outfit', 'models')),
  OUTFIT_SAMPLES: folder.prefault('../shared/data/shops'),
  OUTFIT_SAMPLES_URL: address.default(
    'https://raw.githubusercontent.com/alexeygrigorev/clothing-dataset/7ed86a9cc567',
  ),
  OUTFIT_THREADS: count.min(1, 'must be 1 or more').default(Math.min(availableParallelism(), 8)),
  OUTFIT_DETECTOR: z.enum(['claude', 'local'], 'must be claude or local').optional(),
  OUTFIT_FETCH_ALLOW: list.pipe(z.array(text.regex(/^.+:\d+$/, 'must list host:port pairs'))).default([]),
  OUTFIT_QUEUE_LIMIT: count.min(1, 'must be 1 or more').default(100),
  OUTFIT_CLAUDE_DAILY_CALLS: count.min(0, 'must be 0 or more').default(20_000),
  OUTFIT_RATES_URL: address.default('https://latest.currency-api.pages.dev/v1/currencies/eur.json'),
  OUTFIT_PROXY_HOPS: count.min(0, 'must be 0 or more').optional(),
  HF_ENDPOINT: address.default('https://huggingface.co'),
  HOST: text.default('0.0.0.0'),
  PORT: count.min(0, 'must be a port').max(65_535, 'must be a port').default(8787),
  PUBLIC_URL: address.optional(),
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://').optional(),
  S3_BUCKET: text.optional(),
  S3_ENDPOINT: address.optional(),
  ANTHROPIC_API_KEY: text.optional(),
  ANTHROPIC_BASE_URL: address.optional(),
  ANTHROPIC_MODEL: text.default('claude-sonnet-5-6'),
  CHANNEL3_API_KEY: text.regex(/^[!-~]+$/, 'must be the key alone, with no spaces').optional(),
  CHANNEL3_URL: address.default('https://api.trychannel3.com'),
  OUTFIT_OUTSIDE_DAILY_SEARCHES: count.min(0, 'must be 0 or more').default(2000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be a log level').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const appleSettingsSchema = z.object({
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: text
    .includes('BEGIN PRIVATE KEY', 'must be the text of the .p8 file')
    .transform((pem) => pem.replaceAll('\\n', '\n')),
  APPLE_BUNDLE_ID: text,
  APPLE_SERVICES_ID: text,
  APPLE_REDIRECT_URI: z.url('must be an address'),
  APPLE_URL: address.default('https://appleid.apple.com'),
});
export type AppleSettings = z.infer<typeof appleSettingsSchema>;

export const revenueCatSettingsSchema = z.object({
  REVENUECAT_SECRET_KEY: text,
  REVENUECAT_WEBHOOK_AUTHORIZATION: text,
  REVENUECAT_URL: address.default('https://api.revenuecat.com'),
});

/** `demo` fills these in from its stand-ins. */
export const vendorSettingsSchema = appleSettingsSchema.extend(revenueCatSettingsSchema.shape);
export type VendorSettings = z.infer<typeof vendorSettingsSchema>;

/** An empty setting counts as not set. */
export const parseSettings = <T>(schema: z.ZodType<T>, environment: Environment): z.ZodSafeParseResult<T> =>
  schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));

/** Names every setting that is missing or wrong, never its value. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const result = parseSettings(schema, environment);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path: [name], message }) =>
    environment[String(name)] ? `  ${String(name)} ${message}` : `  ${String(name)} is not set`,
  );
  throw new Refusal('bad_request', `Check these settings:\n${faults.join('\n')}`);
}

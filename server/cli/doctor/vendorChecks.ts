import { randomUUID } from 'node:crypto';
import Anthropic from '@anthropic-ai/sdk';
import { createApple } from '../../accounts/createApple.ts';
import { createRevenueCat } from '../../billing/createRevenueCat.ts';
import { tryKey } from '../../outside/channel3.ts';
import { appleSettingsSchema, parseSettings, revenueCatSettingsSchema } from '../../settings.ts';
import type { CommandContext } from '../CommandContext.ts';
import { failed, failedWith, ok, skipped, warning, type Verdict } from './Finding.ts';

const TIMEOUT_MS = 10_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const NOT_SET = skipped('Its settings are missing');

export async function checkPublicUrl({ settings: { PUBLIC_URL } }: CommandContext): Promise<Verdict> {
  if (!PUBLIC_URL) return NOT_SET;
  const { protocol, hostname } = new URL(PUBLIC_URL);
  const isLocal = LOOPBACK.includes(hostname);
  const useHttps = 'Set PUBLIC_URL to the https:// address of the proxy in front of outfit serve.';
  if (protocol !== 'https:' && !isLocal) return failed('Phones refuse an http:// address', useHttps);

  const unreached = 'Start outfit serve and a worker, and check the DNS name, the certificate and the proxy.';
  try {
    const reply = await fetch(`${PUBLIC_URL}/health`, {
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const isOurs = (await reply.text()) === '{"status":"ok"}';
    if (!isOurs)
      return failed(
        `${PUBLIC_URL}/health answered ${reply.status}${reply.ok ? ', but not as this service' : ''}`,
        unreached,
      );
  } catch (error) {
    return failedWith(unreached)(error);
  }
  return isLocal
    ? warning(`${PUBLIC_URL} answers, but only on this machine`, useHttps)
    : ok(`${PUBLIC_URL} answers`);
}

export async function checkApple({ environment }: CommandContext): Promise<Verdict> {
  const settings = parseSettings(appleSettingsSchema, environment).data;
  if (!settings) return NOT_SET;
  try {
    await createApple(settings, () => new Date()).tryClients();
    return ok('The key signs, and Apple refuses neither client id. Only a real sign-in proves it');
  } catch (error) {
    return failedWith(
      "Check the APPLE_ settings. The key must have Sign in with Apple for the app's App ID, and this machine's clock must be right.",
    )(error);
  }
}

export async function checkRevenueCat({ environment }: CommandContext): Promise<Verdict> {
  const settings = parseSettings(revenueCatSettingsSchema, environment).data;
  if (!settings) return NOT_SET;
  // Reading a customer would create it. Deleting one that never was changes nothing, and takes a secret key.
  return createRevenueCat(settings)
    .deleteCustomer(randomUUID())
    .then(
      () => ok('RevenueCat accepts the key'),
      ({ cause }) => failedWith('REVENUECAT_SECRET_KEY must be a secret key for API version 1.')(cause),
    );
}

export async function checkClaude({ settings }: CommandContext): Promise<Verdict> {
  const {
    OUTFIT_DETECTOR,
    ANTHROPIC_API_KEY: apiKey,
    ANTHROPIC_BASE_URL: baseURL,
    ANTHROPIC_MODEL,
  } = settings;
  if (OUTFIT_DETECTOR === 'local') return skipped('The local detector is chosen');
  if (!apiKey) return NOT_SET;
  return new Anthropic({ apiKey, baseURL, maxRetries: 0, timeout: TIMEOUT_MS }).models
    .retrieve(ANTHROPIC_MODEL)
    .then(
      () => ok(`The key may use ${ANTHROPIC_MODEL}. Add --photo to try a scan, which also needs credit`),
      failedWith('Check ANTHROPIC_API_KEY and ANTHROPIC_MODEL.'),
    );
}

/** Null without a key, when nothing is sent. */
export async function checkChannel3({ settings }: CommandContext): Promise<Verdict | null> {
  if (!settings.CHANNEL3_API_KEY) return null;
  if (settings.OUTFIT_OUTSIDE_DAILY_SEARCHES === 0)
    return skipped('OUTFIT_OUTSIDE_DAILY_SEARCHES allows no search');
  return tryKey(settings).then(
    () => ok('Channel3 accepts the key, and answered one search'),
    failedWith("Check CHANNEL3_API_KEY, the account's credit, and that this machine may reach Channel3."),
  );
}

/** Why something did not work. `message` is written for the shopper. */
export interface Failure {
  code: string;
  message: string;
  /** With `daily_limit`: when the next scan is allowed. */
  resetAt?: string;
}

const BUSY = "We're busy right now. Try again in a moment.";

const MESSAGES = {
  offline: "You're offline",
  unreachable: "Couldn't reach the server. Check your connection and try again.",
  timeout: 'This took too long. Please try again.',
  cancelled: 'Cancelled',
  unauthorized: 'Your session has ended. Please sign in again.',
  account_deleted: 'Your account has been deleted',
  deletion_unconfirmed:
    "Couldn't confirm that your account was deleted. Check your connection and try again.",
  subscription_required: 'A subscription is needed to scan',
  consent_required: 'Allow photo analysis to scan',
  daily_limit: 'Daily limit reached',
  rate_limited: 'Too many requests. Try again in a minute.',
  unavailable: BUSY,
  overloaded: BUSY,
  service_busy: BUSY,
  internal: 'Something went wrong. Please try again.',
  not_found: 'This is no longer available',
  analysis_failed: "Couldn't analyse this photo. Please try again.",
  unreadable_url: "Couldn't read this post, try a photo instead.",
  link_unavailable: "The post's site isn't answering. Try again in a moment.",
  no_link: "There's no link in this text. Paste a post's link, or try a photo instead.",
  photo_too_large: 'This photo is too large. Try another one.',
  photo_too_many_pixels: 'This photo has too many pixels. Try a smaller one.',
  photo_empty: 'This file is empty. Try another photo.',
  photo_not_an_image: "This file isn't a photo we can read. Try another one.",
  photo_damaged: 'This photo is damaged. Try another one.',
  photo_missing: 'This photo is no longer on your phone. Please pick it again.',
  camera_unavailable: 'No camera is available. Upload a photo instead.',
  duplicate_name: 'You already have a collection with this name',
  storage_full: "Couldn't save to your phone. Free up some space and try again.",
  storage_unreadable: "Couldn't read the unsent work on your phone. Please try again.",
  sign_in_failed: "Couldn't sign in with Apple. Please try again.",
  store_unreachable: "Couldn't reach the store. Please try again.",
  purchase_not_allowed: "Purchases aren't allowed on this device",
  receipt_in_use:
    'This subscription belongs to another account. Sign in with the Apple Account that bought it.',
  already_subscribed: 'This store account already has a subscription. Tap Restore.',
};
export type FailureCode = keyof typeof MESSAGES;

const isKnown = (code: string): code is FailureCode => Object.hasOwn(MESSAGES, code);

/** `fallback` words a code that this version of the app does not know. */
export const failureOf = (code: string, fallback: string = MESSAGES.internal): Failure => ({
  code,
  message: isKnown(code) ? MESSAGES[code] : fallback,
});

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(reason: FailureCode | Failure, options?: ErrorOptions) {
    const failure = typeof reason === 'string' ? failureOf(reason) : reason;
    super(failure.message, options);
    this.failure = failure;
  }
}

export const toFailure = (error: unknown): Failure =>
  error instanceof FailureError ? error.failure : failureOf('internal');

const PASSING: readonly string[] = [
  'offline',
  'unreachable',
  'timeout',
  'cancelled',
  'unauthorized',
  'account_deleted',
  'rate_limited',
  'unavailable',
  'overloaded',
  'internal',
] satisfies FailureCode[];

/** The same request may well succeed later, so queued work is kept. */
export const mayPass = ({ code }: Failure): boolean => PASSING.includes(code);

/** The refusal opens the paywall or the consent dialog, where the shopper can lift it. */
export const opensPrompt = (code: string | null): boolean =>
  code === 'subscription_required' || code === 'consent_required';

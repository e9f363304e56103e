/// <reference lib="dom" />
import { demoCredentialSchema } from '../../../core/api/demo';
import { demoRequest } from './demoRequest.web';
import type { OnAppleRevoked, SignInWithApple } from './types';

const ACCOUNT_KEY = 'outfit.demoAppleId';

/** Each browser profile is one Apple ID, so signing in again finds the same account. */
export const signInWithApple: SignInWithApple = async () => {
  const account = localStorage.getItem(ACCOUNT_KEY) ?? crypto.randomUUID();
  localStorage.setItem(ACCOUNT_KEY, account);
  const nonce = crypto.randomUUID();
  const credential = await demoRequest('POST', '/demo/apple/authorize', {
    body: { account, nonce },
    reply: demoCredentialSchema,
  });
  return { ...credential, nonce };
};

export const onAppleRevoked: OnAppleRevoked = () => () => undefined;

import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { appleSignInSchema } from '../../../core/api/account';
import { config } from '../api/config';
import { FailureError } from '../api/failure';
import type { OnAppleRevoked, SignInWithApple } from './types';

// On both platforms the library invents a nonce, sends Apple its hash and hands back the raw value.

const askOnIos = (): Promise<unknown> =>
  appleAuth.performRequest({ requestedOperation: appleAuth.Operation.LOGIN, requestedScopes: [] });

async function askOnAndroid(): Promise<unknown> {
  appleAuthAndroid.configure({
    clientId: config.appleServicesId,
    redirectUri: config.appleReturnUrl,
    responseType: appleAuthAndroid.ResponseType.ALL,
    // The app uses neither name nor email, but this flow has no empty scope.
    scope: appleAuthAndroid.Scope.EMAIL,
    // By default Apple's page fills the screen, and lies under the status bar.
    fullScreen: false,
  });
  const { id_token, code, nonce } = await appleAuthAndroid.signIn();
  return { identityToken: id_token, authorizationCode: code, nonce };
}

function wasCancelled(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return Platform.OS === 'ios'
    ? code === appleAuth.Error.CANCELED
    : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export const signInWithApple: SignInWithApple = async () => {
  try {
    return appleSignInSchema.parse(await (Platform.OS === 'ios' ? askOnIos() : askOnAndroid()));
  } catch (cause) {
    if (wasCancelled(cause)) return null;
    throw new FailureError('sign_in_failed', { cause });
  }
};

/** Only iOS tells the app. Apple also tells the server, which ends the sessions of every phone. */
export const onAppleRevoked: OnAppleRevoked = (listener) =>
  Platform.OS === 'ios' ? appleAuth.onCredentialRevoked(listener) : () => undefined;

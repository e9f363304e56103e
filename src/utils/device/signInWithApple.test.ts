import { Platform } from 'react-native';
import { config } from '../api/config';
import { appleOnAndroid, appleOnIos } from '../testing/nativeStandIns';
import { phone } from '../testing/phone';
import { signInWithApple } from './signInWithApple';

test('the server gets the token, the code and the raw nonce, and nothing else', async () => {
  expect(await signInWithApple()).toEqual({
    identityToken: 'identity-token',
    authorizationCode: 'code',
    nonce: 'raw-nonce',
  });
});

test('iOS uses the system sheet with a nonce, and Android the web flow under the Services ID', async () => {
  await signInWithApple();
  const [call, options] = Platform.select({
    ios: [appleOnIos.performRequest, { requestedOperation: 1, nonceEnabled: true }],
    android: [
      appleOnAndroid.configure,
      {
        clientId: config.appleServicesId,
        redirectUri: config.appleReturnUrl,
        responseType: 'ALL',
        fullScreen: false,
      },
    ],
  });
  expect(call).toHaveBeenCalledWith(expect.objectContaining(options));
});

test('cancelling is no error, and a failure is', async () => {
  phone.appleSheet = 'cancel';
  expect(await signInWithApple()).toBeNull();
  phone.appleSheet = 'fail';
  await expect(signInWithApple()).rejects.toMatchObject({ failure: { code: 'sign_in_failed' } });
});

import { launchApp, settle } from '../testing/launchApp';
import { selectStage } from './selectors';
import { signIn, updateProfile } from './thunks/account';
import { purchase } from './thunks/billing';

test('a new user goes from Welcome through onboarding and the paywall to Home', async () => {
  const { store } = await launchApp();
  expect(selectStage(store.getState())).toBe('signedOut');
  await store.dispatch(signIn()).unwrap();
  expect(selectStage(store.getState())).toBe('onboarding');
  await store.dispatch(updateProfile({ onboarded: true, consent: true })).unwrap();
  expect(selectStage(store.getState())).toBe('paywall');
  await store.dispatch(purchase('yearly')).unwrap();
  await settle();
  expect(selectStage(store.getState())).toBe('main');
});

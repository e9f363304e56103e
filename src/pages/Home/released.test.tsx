import { screen } from '@testing-library/react-native';
import released from '../../utils/store/cache/released.json';
import { storeSession } from '../../utils/testing/launchApp';
import { phone } from '../../utils/testing/phone';
import { openApp, openTab, shownPrices, tap } from '../testing/openApp';

test('every screen draws what version 0.1.0 cached, without a network', async () => {
  jest.setSystemTime(new Date(released.at));
  storeSession({ status: 'active', id: released.server.profile.id });
  phone.storage = new Map(Object.entries(released.storage));
  phone.files = new Map(Object.entries(released.files));
  phone.online = false;
  await openApp();
  await tap(/2 items/);
  expect(shownPrices()).toEqual(expect.arrayContaining(['$48.00', '$24.00', '$19.00']));
  await tap('Back');
  await openTab('Profile');
  expect(screen.getByText('Up to $150')).toBeOnTheScreen();
  await openTab('Saved');
  await tap('Collections');
  await tap(/^Trip/);
  expect(shownPrices()).toEqual(['$24.00']);
});

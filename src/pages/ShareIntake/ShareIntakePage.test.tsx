import { screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, shownPrices, tap } from '../testing/openApp';

const sharePost = () => happen(() => phone.share({ text: 'Love this! https://www.pin.example/a1' }));

test('a shared link shows its preview, and Analyse scans it', async () => {
  await openApp({ status: 'trial' });
  await sharePost();
  expect(screen.getByLabelText('Preview of the shared post')).toBeOnTheScreen();
  expect(screen.getByText('From pin.example')).toBeOnTheScreen();
  await tap('Analyse');
  expect(shownPrices()).not.toHaveLength(0);
  expect(phone.inbox).toEqual([]);
});

test('an unreadable post offers a photo instead', async () => {
  const server = await openApp({ status: 'trial' });
  server.fail('POST /links/preview', 'unreadable_url');
  await sharePost();
  expect(screen.getByText("Couldn't read this post, try a photo instead.")).toBeOnTheScreen();
  await tap('Pick a photo');
  expect(server.account.scans).toMatchObject([{ sourceType: 'upload' }]);
  expect(phone.inbox).toEqual([]);
});

test('discarding one share shows the next', async () => {
  await openApp({ status: 'trial' });
  await sharePost();
  await happen(() => phone.share({ imageUri: 'file:///inbox/photo.jpg' }));
  await tap('Discard');
  expect(screen.getByRole('heading', { name: 'Shared photo' })).toBeOnTheScreen();
  expect(phone.inbox).toHaveLength(1);
});

test('without access, Analyse opens the paywall, and the share starts after subscribing', async () => {
  await openApp({ status: 'expired' });
  await happen(() => phone.share({ imageUri: 'file:///inbox/photo.jpg' }));
  await tap('Analyse');
  await tap('Subscribe');
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/2 items/);
});

test('a share received offline waits on Home, and starts when the connection returns', async () => {
  await openApp({ status: 'trial' });
  await happen(() => phone.setOnline(false));
  await sharePost();
  expect(screen.getByTestId('pending-share')).toHaveTextContent(/Pending/);
  await happen(() => phone.setOnline(true));
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/2 items/);
});

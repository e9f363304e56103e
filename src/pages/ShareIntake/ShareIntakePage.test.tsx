import { screen } from '@testing-library/react-native';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, openResult, openTab, shownPrices, tap, type } from '../testing/openApp';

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

test('a post whose site is down can be tried again, or replaced by a photo', async () => {
  const mend = (await openApp({ status: 'trial' })).fail('POST /links/preview', 'link_unavailable');
  await sharePost();
  expect(screen.getByRole('button', { name: 'Pick a photo' })).toBeOnTheScreen();
  mend();
  await tap('Try again');
  expect(screen.getByLabelText('Preview of the shared post')).toBeOnTheScreen();
});

test('the newest share shows first, and discarding it shows the one before', async () => {
  await openApp({ status: 'trial' });
  await sharePost();
  await happen(() => phone.share({ imageUri: 'file:///inbox/photo.jpg' }));
  expect(screen.getByRole('heading', { name: 'Shared photo' })).toBeOnTheScreen();
  await tap('Discard');
  expect(screen.getByRole('heading', { name: 'Shared post' })).toBeOnTheScreen();
  await happen(undefined, 7000);
  await happen();
  expect(phone.inbox).toHaveLength(1);
});

test('Undo brings a discarded share back, and nothing else does', async () => {
  await openApp({ status: 'trial' });
  await happen(() => phone.share({ imageUri: 'file:///inbox/photo.jpg' }));
  await tap('Discard');
  await happen(phone.foreground);
  expect(screen.queryByRole('heading', { name: 'Shared photo' })).toBeNull();
  await tap('Undo');
  await happen(undefined, 10_000);
  expect(phone.inbox).toHaveLength(1);
  await tap('Analyse');
  expect(shownPrices()).not.toHaveLength(0);
});

describe('a share that the paywall has opened over', () => {
  async function openPaywallOverShare() {
    const server = await openApp({ status: 'expired' });
    server.fail('POST /links/preview', 'link_unavailable');
    await sharePost();
    await tap('Pick a photo');
    return server;
  }

  test('shows again after subscribing', async () => {
    await openPaywallOverShare();
    phone.picked = { didCancel: true };
    await tap('Subscribe');
    await happen(undefined, 10_000);
    expect(screen.getByRole('heading', { name: 'Shared post' })).toBeOnTheScreen();
    expect(phone.inbox).toHaveLength(1);
  });

  test('gives way to the photo that was asked for in its place', async () => {
    const server = await openPaywallOverShare();
    await tap('Subscribe');
    await happen();
    await happen();
    expect(shownPrices()).not.toHaveLength(0);
    expect([server.account.scans.length, phone.inbox]).toEqual([1, []]);
  });

  test('lets the shopper see the saved items, and shows again from Home', async () => {
    await openPaywallOverShare();
    await tap('View saved items');
    expect(screen.getByText('Tap the heart to save a find')).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByRole('heading', { name: 'Shared post' })).toBeOnTheScreen();
  });
});

test('a good post takes the place of an unreadable one, which does not come back', async () => {
  await openApp({ status: 'trial' });
  await happen(() => phone.share({ text: 'no link here' }));
  await sharePost();
  await tap('Analyse');
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(phone.inbox).toEqual([]);
});

test('a share shows over a failed scan', async () => {
  phone.server.analysis = { status: 'failed', errorCode: 'analysis_failed' };
  await openResult();
  await sharePost();
  expect(screen.getByLabelText('Preview of the shared post')).toBeOnTheScreen();
});

test('a share shows above a sheet, which comes back with what was typed', async () => {
  await openApp({ status: 'trial' });
  await openTab('Profile');
  await tap(/^Budget/);
  await type('Maximum', '75');
  await sharePost();
  expect(screen.queryByLabelText('Maximum')).toBeNull();
  await tap('Discard');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('75');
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

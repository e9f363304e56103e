import { screen } from '@testing-library/react-native';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Linking, Platform } from 'react-native';
import { storeSession } from '../../utils/testing/launchApp';
import { phone } from '../../utils/testing/phone';
import { happen, openApp, tap } from '../testing/openApp';

test('lists recent scans with their status, and opens a finished one', async () => {
  const { account, outfit } = storeSession({ status: 'trial' });
  account.addScan({}, outfit);
  account.addScan({}, []);
  account.addScan({ status: 'failed', errorCode: 'timeout' }, []);
  await openApp();
  expect(screen.getByRole('button', { name: /No outfit found/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Failed/ })).toBeOnTheScreen();
  await tap(/2 items/);
  expect(screen.getByText('Navy shirt')).toBeOnTheScreen();
});

test('a scan from today is from yesterday when the app comes back after midnight', async () => {
  const { account, outfit } = storeSession({ status: 'trial' });
  account.addScan({}, outfit);
  await openApp();
  expect(screen.getByText(/^Today, /)).toBeOnTheScreen();
  jest.setSystemTime(new Date().setHours(24, 1));
  await happen(phone.foreground);
  expect(screen.getByText(/^Yesterday, /)).toBeOnTheScreen();
});

test('a list that fails to load can be tried again', async () => {
  const mend = storeSession({ status: 'trial' }).fail('GET /scans', 'internal');
  await openApp();
  expect(screen.getByText("Couldn't load your scans")).toBeOnTheScreen();
  mend();
  await tap('Try again');
  expect(screen.getByText('Share a post or snap an outfit to start')).toBeOnTheScreen();
});

test.each(['Take photo', 'Upload photo', 'Paste link'])('offline, %s is blocked', async (action) => {
  await openApp({ status: 'trial' });
  await happen(() => phone.setOnline(false));
  await tap(action);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a denied camera is explained, with a way to Settings', async () => {
  phone.permission = 'blocked';
  await openApp({ status: 'trial' });
  await tap('Take photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('without consent a scan asks for it first, and then goes on', async () => {
  const server = await openApp({ status: 'trial', consent: false });
  await tap('Upload photo');
  expect(screen.getByText(/sent to Anthropic/)).toBeOnTheScreen();
  expect(server.count('POST /scans')).toBe(0);
  await tap('Allow');
  expect(server.account.scans).toMatchObject([{ sourceType: 'upload', status: 'done' }]);
});

test('Not now drops what was asked for, and Allow goes on with the next wish alone', async () => {
  const server = await openApp({ status: 'trial', consent: false, moreShops: true });
  await tap('Upload photo');
  expect(screen.getByText(/go to Channel3/)).toBeOnTheScreen();
  await tap('Not now');
  await tap('Paste link');
  await tap('Allow');
  expect(screen.getByLabelText('Link')).toBeOnTheScreen();
  expect(server.count('POST /scans')).toBe(0);
});

test("without photo access iOS explains, and offers Settings and the picker; Android's picker just opens", async () => {
  phone.permission = 'blocked';
  const server = await openApp({ status: 'trial' });
  await tap('Upload photo');
  if (Platform.OS === 'ios') {
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    await tap('Choose a photo');
  }
  expect(server.account.scans).toMatchObject([{ sourceType: 'upload', status: 'done' }]);
});

// iOS hands over a HEIC's own bytes under a .jpg name. Android converts it, or passes it on if that fails.
test.each([
  { uri: 'file:///tmp/A1.jpg', type: 'image/jpg' },
  { uri: 'file:///cache/rn_image_picker_lib_temp_1.heic', type: 'image/heic' },
])('a picked HEIC that calls itself $type is sent as a small JPEG, never as it is', async (asset) => {
  phone.picked = { assets: [{ ...asset, width: 6048, height: 8064, fileSize: 5_200_000 }] };
  const server = await openApp({ status: 'trial' });
  await tap('Upload photo');
  const [{ upload }] = server.account.scans;
  expect(jest.mocked(ImageResizer.createResizedImage).mock.calls[0].slice(0, 4)).toEqual([
    asset.uri,
    1600,
    1600,
    'JPEG',
  ]);
  expect(phone.files.get(upload.replace('file:///app/files/', ''))).toBe(`${asset.uri}.resized.jpg`);
});

test('a HEIC that the phone cannot decode is refused with a reason, and costs no scan', async () => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockRejectedValueOnce(new Error('Unable to load source image from path'));
  const server = await openApp({ status: 'trial' });
  await tap('Upload photo');
  expect(screen.getByText(/isn't a photo we can read/)).toBeOnTheScreen();
  expect(server.count('POST /scans')).toBe(0);
});

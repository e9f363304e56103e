import { screen } from '@testing-library/react-native';
import { openApp, tap, type } from '../testing/openApp';

async function preview(text: string) {
  await tap('Paste link');
  await type('Link', text);
  await tap('Preview');
}

test('previews the link, and Analyse scans it', async () => {
  const server = await openApp({ status: 'trial' });
  await preview('https://pin.example/a1');
  await tap('Analyse');
  expect(server.account.scans).toMatchObject([{ sourceUrl: 'https://pin.example/a1', status: 'done' }]);
});

test('a changed link loses the old preview', async () => {
  await openApp({ status: 'trial' });
  await preview('https://pin.example/a1');
  expect(screen.getByLabelText('Preview of the shared post')).toBeOnTheScreen();
  await type('Link', 'https://pin.example/b2');
  expect(screen.queryByLabelText('Preview of the shared post')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Analyse' })).toBeNull();
});

test('an unreadable link stays in the field, beside a way on', async () => {
  const server = await openApp({ status: 'trial' });
  server.fail('POST /links/preview', 'unreadable_url');
  await preview('https://pin.example/private');
  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't read this post, try a photo instead.");
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('https://pin.example/private');
  expect(screen.getByRole('button', { name: 'Pick a photo' })).toBeOnTheScreen();
});

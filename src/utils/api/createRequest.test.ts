import { idSchema } from '../../../core/api/common';
import { ratesSchema } from '../../../core/api/account';
import { createRequest } from './createRequest';
import { toFailure } from './failure';
import { newId } from './newId';

const connection = { token: () => 'secret', isOnline: () => true, onRefusal: jest.fn() };
const request = createRequest(connection);

const answer = (status: number, text: string) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status, ok: status < 300, text: async () => text });

const failure = () => request('GET', '/rates', { reply: ratesSchema }).then(() => null, toFailure);

afterEach(() => {
  jest.mocked(fetch).mockRestore?.();
  jest.useRealTimers();
});

test('a request carries the token, an encoded query, and a content type only with a body', async () => {
  const sent = answer(204, '');
  await request('DELETE', '/scans', { query: { cursor: 'a+b&c=', limit: undefined } });
  await request('POST', '/signals', { body: { event: 'click' } });
  expect(sent.mock.calls.map(([url, { headers, body }]) => [url, headers, body])).toEqual([
    [expect.stringMatching(/\/scans\?cursor=a%2Bb%26c%3D$/), { Authorization: 'Bearer secret' }, undefined],
    [
      expect.any(String),
      { Authorization: 'Bearer secret', 'Content-Type': 'application/json' },
      '{"event":"click"}',
    ],
  ]);
});

test.each([
  [502, '<h1>Bad gateway</h1>', { code: 'unavailable' }],
  [403, '<h1>Blocked by your network</h1>', { code: 'unavailable' }],
  [200, '<h1>Sign in to the hotel Wi-Fi</h1>', { code: 'unreachable' }],
  [200, '{"date":"soon"}', { code: 'unreachable' }],
  [
    429,
    '{"code":"daily_limit","message":"x","resetAt":"then"}',
    { message: 'Daily limit reached', resetAt: 'then' },
  ],
  [
    400,
    '{"code":"newer_than_the_app","message":"In the server\'s words"}',
    { message: "In the server's words" },
  ],
  [400, '{"code":"constructor","message":"Still text"}', { message: 'Still text' }],
])('%i with %s fails with %j', async (status, text, expected) => {
  answer(status, text);
  expect(await failure()).toMatchObject(expected);
});

test('a request is aborted after 30 s', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((_, { signal }) => new Promise((_, reject) => (signal.onabort = reject)));
  const outcome = failure();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test('ids are valid and distinct without `crypto`', () => {
  const ids = Array.from({ length: 5000 }, () => idSchema.parse(newId()));
  expect([globalThis.crypto, new Set(ids).size]).toEqual([undefined, 5000]);
});

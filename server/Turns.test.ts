import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { Turns } from './Turns.ts';

test('users take turns, however many tasks one of them brought', async () => {
  const turns = new Turns({ atOnce: 1, eachUser: 1, waiting: 9 });
  const order = [];
  await Promise.all(
    [...'aaaabbc'].map((user) => turns.take(user, () => tick().then(() => order.push(user)))),
  );
  assert.equal(order.join(''), 'abcabaa');
});

test("tasks past one user's limit are refused, and there is room again after a failure", async () => {
  const turns = new Turns({ atOnce: 9, eachUser: 2, waiting: 1 });
  const fail = () =>
    turns.take('a', () => tick().then(() => Promise.reject({ code: 'failed' }))).catch(({ code }) => code);
  const outcomes = [fail(), fail(), fail(), fail(), turns.take('b', async () => 'done')];
  assert.deepEqual(await Promise.all(outcomes), ['failed', 'failed', 'failed', 'rate_limited', 'done']);
  assert.equal(await fail(), 'failed');
});

test('a caller who leaves is answered at once; a begun task keeps its turn, and a waiting one never runs', async () => {
  const turns = new Turns({ atOnce: 1, eachUser: 1, waiting: 9 });
  const [caller, running, begun] = [new AbortController(), Promise.withResolvers(), []];
  const take = (name, signal) => turns.take(name, () => (begun.push(name), running.promise), signal);
  const left = [take('first', caller.signal), take('second', caller.signal)];
  const last = take('last');
  await tick();
  caller.abort(new Error('Left'));
  await Promise.all(left.map((task) => assert.rejects(task, /Left/)));
  await tick();
  assert.deepEqual(begun, ['first']);
  running.resolve();
  await last;
  assert.deepEqual(begun, ['first', 'last']);
});

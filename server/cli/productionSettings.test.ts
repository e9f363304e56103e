import assert from 'node:assert/strict';
import { test } from 'node:test';
import { vendorSettingsSchema } from '../settings.ts';
import { outfitProcess } from '../testing/outfitProcess.ts';
import { productionSettings } from './productionSettings.ts';

const vendors = Object.keys(vendorSettingsSchema.shape).filter(
  (name) => !/^(APPLE|REVENUECAT)_URL$/.test(name),
);
const required = ['PUBLIC_URL', 'DATABASE_URL', 'ANTHROPIC_API_KEY', ...vendors];

for (const command of ['serve', 'worker']) {
  test(`outfit ${command} names every missing setting and does not start`, async () => {
    const { code, stderr } = await outfitProcess([command], { APPLE_KEY_ID: '' }).ended;
    assert.equal(code, 1);
    assert.deepEqual(stderr.match(/\w+(?= is not set)/g).sort(), required.toSorted());
  });
}

test('the local detector needs no key, but only when chosen by name', () => {
  assert.throws(
    () => productionSettings({ OUTFIT_DETECTOR: 'local' }),
    ({ message }) => !message.includes('ANTHROPIC'),
  );
});

test('a wrong value is named beside the missing ones, and never repeated', () => {
  assert.throws(
    () => productionSettings({ DATABASE_URL: 'mysql://me:hunter2@db', PORT: 'eighty' }),
    ({ message }) =>
      /PORT must be/.test(message) &&
      /DATABASE_URL must/.test(message) &&
      /PUBLIC_URL is not/.test(message) &&
      !/hunter2/.test(message),
  );
});

import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { escapeControls } from '../../core/controlCharacters.ts';
import { runCommand } from './runCommand.ts';

const CONTROLS = /(?!\n)[\p{Cc}\p{Bidi_Control}]/u;

test("no control character reaches the terminal, from a feed, a file's name or an argument", async (t) => {
  const cwd = await mkdtemp(join(tmpdir(), 'outfit-'));
  t.after(() => rm(cwd, { recursive: true }));
  const rows = [
    'id,title,price,link,image_link',
    'a\u202e\u009b,Linen \u202eshirt,20 USD,https://shop.example/a,https://shop.example/a.jpg',
    'b,Wool coat,\u202efree,https://shop.example/b,https://shop.example/b.jpg',
  ];
  await writeFile(join(cwd, 'feed.csv'), rows.join('\n'));
  for (const args of [
    ['check', 'feed.csv'],
    ['check', 'feed.csv', '--json'],
    ['check', '\x1b[2J\u202e.csv'],
    ['\u202e'],
  ]) {
    const lines = [];
    const show = (line) => lines.push(line);
    await runCommand(['shops', ...args], { cwd, signal: t.signal, print: show, note: show });
    assert.match(lines.join('\n'), /shirt|u202e/);
    assert.doesNotMatch(lines.join('\n'), CONTROLS);
  }
});

test('escaping leaves the meaning of JSON as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a\\"\n\t\x1b\x7f\x9b\u202e\u2066\u200f👗') });
  const keepsMeaning = fc.property(text, (value) => {
    const shown = escapeControls(JSON.stringify(value));
    return !CONTROLS.test(shown) && JSON.parse(shown) === value;
  });
  fc.assert(keepsMeaning, { seed: 1 });
});

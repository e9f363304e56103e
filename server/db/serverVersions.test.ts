import assert from 'node:assert/strict';
import { test } from 'node:test';
import { versionFault } from './serverVersions.ts';

test('a server that is too old is named, with the version that it needs', () => {
  const remedyFor = (postgres, pgvector) => versionFault({ postgres, pgvector })?.remedy;
  assert.match(remedyFor('15.12', '0.8.0'), /PostgreSQL 16 or later/);
  assert.match(remedyFor('9.6.24', '0.8.0'), /PostgreSQL 16 or later/);
  assert.match(remedyFor('16.0', '0.7.4'), /pgvector 0.8 or later.*alter extension/);
  assert.match(remedyFor('16.0', null), /pgvector 0.8 or later/);
  assert.equal(remedyFor('16.0', '0.8.0'), undefined);
  assert.equal(remedyFor('19beta1', '0.10.1'), undefined);
});

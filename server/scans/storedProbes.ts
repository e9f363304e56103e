import type { ItemQuery } from '../catalogue/search/types.ts';
import type { Probe } from '../vision/types.ts';
import type { StoredProbe } from './tables.ts';

export const packProbe = ({ category, vector }: Probe): StoredProbe => ({
  category,
  vector: Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength).toString('base64'),
});

export const unpackProbe = ({ category, vector }: StoredProbe): Probe => ({
  category,
  // Copied, because a small Buffer shares its memory with others.
  vector: new Float32Array(new Uint8Array(Buffer.from(vector, 'base64')).buffer),
});

export const queryOf = (probes: readonly StoredProbe[], scanVersion: string): ItemQuery => ({
  version: probes[0]?.version ?? scanVersion,
  probes: probes.map(unpackProbe),
});

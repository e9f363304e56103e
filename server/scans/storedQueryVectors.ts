import type { ItemQuery } from '../catalogue/search/types.ts';
import type { QueryVector } from '../vision/types.ts';
import type { StoredQueryVector } from './tables.ts';

export const packQueryVector = ({ category, vector }: QueryVector): StoredQueryVector => ({
  category,
  vector: Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength).toString('base64'),
});

export const unpackQueryVector = ({ category, vector }: StoredQueryVector): QueryVector => ({
  category,
  // Copied, because a small Buffer shares its memory with others.
  vector: new Float32Array(new Uint8Array(Buffer.from(vector, 'base64')).buffer),
});

export const queryOf = (queryVectors: readonly StoredQueryVector[], scanVersion: string): ItemQuery => ({
  version: queryVectors[0]?.version ?? scanVersion,
  queryVectors: queryVectors.map(unpackQueryVector),
});

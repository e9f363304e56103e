// What a route of the fake server is given, and how it refuses.
import { pageQuerySchema } from '../../../core/api/common';
import type { ErrorCode } from '../../../core/api/errors';
import type { Rates } from '../../../core/money';
import type { FakeAccount, FakeScan } from './FakeAccount';
import type { Garment } from './samples';

export interface Call {
  server: {
    outfit: Garment[];
    analysis: Pick<FakeScan, 'status' | 'errorCode'>;
    rates: Rates;
    gone: Set<string>;
    endSessions(): void;
    changeScan(scan: FakeScan, change: Partial<FakeScan>): FakeScan;
    nextScanChange(): Promise<void>;
  };
  account: FakeAccount;
  ids: string[];
  query: Record<string, string>;
  body: Record<string, unknown>;
}

export type Routes = Record<string, (call: Call) => unknown>;

export class Refusal extends Error {
  readonly code: ErrorCode;
  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}

export function refuse(code: ErrorCode): never {
  throw new Refusal(code);
}

export const find = <T extends { id: string }>(rows: T[], id?: string) =>
  rows.find((row) => row.id === id) ?? refuse('not_found');

export function page<T>(rows: T[], query: Call['query']) {
  const { cursor = 0, limit } = pageQuerySchema.parse(query);
  const end = Number(cursor) + limit;
  return { items: rows.slice(Number(cursor), end), nextCursor: end < rows.length ? String(end) : null };
}

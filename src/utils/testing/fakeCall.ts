// What a route of the fake server is given, and how it refuses.
import { pageQuerySchema } from '../../../core/api/common';
import type { ErrorCode } from '../../../core/api/errors';
import { hasAccess } from '../../../core/entitlement';
import type { Rates } from '../../../core/money';
import { newId } from '../api/newId';
import type { FakeAccount, FakeScan } from './FakeAccount';
import type { Garment } from './samples';

export interface Call {
  server: {
    outfit: Garment[];
    analysis: Pick<FakeScan, 'status' | 'errorCode'>;
    rates: Rates;
    gone: Set<string>;
    endSession(token: string): void;
    changeScan(scan: FakeScan, change: Partial<FakeScan>): FakeScan;
    nextScanChange(): Promise<void>;
  };
  account: FakeAccount;
  token: string;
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

export function requireAccess({ entitlement }: FakeAccount) {
  if (!hasAccess(entitlement.status)) refuse('subscription_required');
}

export const find = <T extends { id: string }>(rows: T[], id?: string) =>
  rows.find((row) => row.id === id) ?? refuse('not_found');

/** The rows that each cursor has yet to give. */
const cursors = new Map<string, unknown[]>();

/** Rows that come or go between pages shift no others. */
export function page<T>(rows: T[], query: Call['query'], show: (row: T) => unknown = (row) => row) {
  const { cursor, limit } = pageQuerySchema.parse(query);
  const due = cursor ? (cursors.get(cursor) ?? refuse('bad_request')) : undefined;
  const rest = due ? rows.filter((row) => due.includes(row)) : rows;
  const nextCursor = rest.length > limit ? newId() : null;
  if (nextCursor) cursors.set(nextCursor, rest.slice(limit));
  return { items: rest.slice(0, limit).map(show), nextCursor };
}

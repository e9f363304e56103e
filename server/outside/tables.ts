import type { ColumnType, Generated } from 'kysely';
import type { Question } from './channel3.ts';

/** A search, or the id of one of our products that is to be read again. */
export type OutsideRequest = { question: Question } | { productId: string };

/** The workers' queue, and then the memory of what was asked. It names no shopper. */
export interface OutsideRequestTable {
  /** A hash of the request. */
  key: string;
  state: 'waiting' | 'answered' | 'failed';
  /** Null once it has ended, as `reply` is. */
  request: ColumnType<OutsideRequest | null, string, string | null>;
  /** Kept as JSON while the pictures load, so that a worker's death costs no second search. */
  reply: string | null;
  /** Best first. */
  productIds: string[];
  askedAt: Date;
  /** Orders the work on it and on its pictures. */
  dueAt: Date;
  claimedUntil: Date | null;
}

declare module '../db/tables.ts' {
  interface Tables {
    outsideRequest: OutsideRequestTable;
    /** One row. `day` is a UTC date, and `pausedUntil` the end of the service's last Retry-After. */
    outsideUsage: { single: Generated<boolean>; day: string; searches: number; pausedUntil: Date };
    /** A shopper's searches on the last day on which they made any. */
    outsideShare: { userId: string; day: string; searches: number };
  }
}

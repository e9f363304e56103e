import type { ColumnType, Generated } from 'kysely';
import type { Choices } from '../../core/api/look.ts';
import type { Person, ScanFailure, ScanStatus, SourceType } from '../../core/api/scans.ts';
import type { Category } from '../../core/taxonomy.ts';
import type { Detection } from '../vision/types.ts';
import type { StoredOriginal } from './original.ts';

export interface StoredItem extends Detection {
  id: string;
  /** Its wearer's place in the scan's `people`. Where that is not stored, it is whoever it lies on. */
  person?: number;
  /** Kept for Undo, and so that it is not found again unasked. */
  removed?: boolean;
  /** As it was before its last correction. */
  before?: Detection;
}

/** The vector is little-endian float32, in base64. */
export interface StoredQueryVector {
  category: Category;
  vector: string;
  /** Of the recipe that made it, where that is not the scan's: the item was changed during an upgrade. */
  version?: string;
}

/** Read parsed and written as text, because the driver would send a list as an SQL array. */
type Json<T> = ColumnType<T, never, string>;

export interface ScanTable {
  id: string;
  userId: string;
  createdAt: Date;
  sourceType: SourceType;
  sourceUrl: string | null;
  photoKey: string;
  photoWidth: number;
  photoHeight: number;
  /** False once history is cleared. The scan then lasts as long as a collection holds it. */
  listed: Generated<boolean>;
  /** A cleared scan that left its last collection stays until then, so that Undo can put it back. */
  keptUntil: Date | null;
  /** The only attempt that may write to this scan. */
  attemptId: string;
  deadline: Date;
  /** When a worker last took it. */
  startedAt: Date | null;
  status: Generated<ScanStatus>;
  errorCode: ScanFailure | null;
  revision: Generated<number>;
  items: Json<StoredItem[]>;
  people: Json<Person[]>;
  /** Whose outfit is listed, as a place in `people`. Null until the shopper changes something. */
  person: number | null;
  recipeVersion: string | null;
  /** Once the scan has a first guess or is done: each item's query vectors, in the order of `items`. */
  probes: Json<StoredQueryVector[][] | null>;
  original: ColumnType<StoredOriginal | null, string | null, string>;
  choices: Json<Choices | null>;
  /** When each choice was made, in milliseconds since 1970, by its name or its item's id. */
  choiceTimes: Json<Record<string, number>>;
}

/** The ledger behind the daily limit. It says nothing of the scan, so it can outlive a cleared history. */
export interface ScanAttemptTable {
  id: string;
  userId: string;
  at: Date;
  /** False for a failure and for its retry. */
  counted: boolean;
}

declare module '../db/tables.ts' {
  interface Tables {
    scan: ScanTable;
    scanAttempt: ScanAttemptTable;
    /** A stored photo that no scan owns, either not yet or no longer. */
    strayPhoto: { key: string; removeAt: Date };
    /** `day` is a UTC date. */
    claudeUsage: { day: string; calls: number };
  }
}

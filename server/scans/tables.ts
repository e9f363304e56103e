import type { ColumnType, Generated } from 'kysely';
import type { Choices } from '../../core/api/look.ts';
import type { Person, ScanFailure, ScanStatus, SourceType } from '../../core/api/scans.ts';
import type { Category } from '../../core/taxonomy.ts';
import type { Sighting } from '../vision/types.ts';
import type { StoredOriginal } from './original.ts';

export interface StoredItem extends Sighting {
  id: string;
}

/** The vector is little-endian float32, in base64. */
export interface StoredProbe {
  category: Category;
  vector: string;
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
  recipeVersion: string | null;
  /** Once the scan is done: each item's probes, in the order of `items`. */
  probes: Json<StoredProbe[][] | null>;
  original: ColumnType<StoredOriginal | null, string | null, string>;
  choices: Json<Choices | null>;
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

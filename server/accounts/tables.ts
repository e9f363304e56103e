import type { Generated } from 'kysely';
import type { EntitlementStatus, Plan } from '../../core/entitlement.ts';
import type { Sizes } from '../../core/sizes.ts';
import type { Category, Department, Style } from '../../core/taxonomy.ts';

/** The budget is in minor units of `currency`. */
export interface AccountTable {
  id: string;
  /** Apple's id for the user. */
  appleSubject: string | null;
  createdAt: Generated<Date>;
  currency: Generated<string>;
  style: Generated<Style>;
  budgetMin: Generated<number>;
  budgetMax: Generated<number>;
  preferredCategories: Generated<Category[]>;
  department: Generated<Department>;
  onboarded: Generated<boolean>;
  consent: Generated<boolean>;
  sizes: Generated<Sizes>;
  sizesOffered: Generated<boolean>;
  country: string | null;
  newOnly: Generated<boolean>;
  knownSizeOnly: Generated<boolean>;
}

/** Kept only so that it can be revoked. It is of no use without the team's private key. */
export interface AppleGrantTable {
  userId: string;
  clientId: string;
  refreshToken: string;
}

export interface SessionTable {
  tokenHash: string;
  /** Null once the account is deleted. */
  userId: string | null;
  startedAt: Date;
  /** Correct to within a day. */
  usedAt: Date;
}

/** What RevenueCat said at `readAt`, by its own clock. */
export interface EntitlementTable {
  userId: string;
  status: EntitlementStatus;
  plan: Plan | null;
  expiresAt: Date | null;
  trialUsed: boolean;
  readAt: Date;
}

export interface RateWindowTable {
  keyHash: string;
  attempts: number;
  endsAt: Date;
}

declare module '../db/tables.ts' {
  interface Tables {
    account: AccountTable;
    appleGrant: AppleGrantTable;
    session: SessionTable;
    entitlement: EntitlementTable;
    rateWindow: RateWindowTable;
  }
}

import type { Generated } from 'kysely';
import type { Category, Department, Style } from '../../core/taxonomy.ts';

/** The budget is in minor units of `currency`. */
export interface AccountTable {
  id: string;
  createdAt: Generated<Date>;
  currency: Generated<string>;
  style: Generated<Style>;
  budgetMin: Generated<number>;
  budgetMax: Generated<number>;
  preferredCategories: Generated<Category[]>;
  department: Generated<Department>;
  onboarded: Generated<boolean>;
  consent: Generated<boolean>;
}

export interface AccountTables {
  account: AccountTable;
}

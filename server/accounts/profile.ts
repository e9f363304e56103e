import type { Selectable } from 'kysely';
import type { Profile, ProfileChange } from '../../core/api/account.ts';
import { roundBudgetIn, type Budget } from '../../core/budget.ts';
import { toMajor, toMinor, type Rates } from '../../core/money.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { accountDeleted } from '../http/asRefusal.ts';
import type { AccountTable } from './tables.ts';

type Account = Selectable<AccountTable>;

export const budgetOf = ({
  budgetMin,
  budgetMax,
  currency,
}: Pick<Account, 'budgetMin' | 'budgetMax' | 'currency'>): Budget => ({
  min: toMajor({ minor: budgetMin, currency }),
  max: toMajor({ minor: budgetMax, currency }),
  currency,
});

function toProfile(account: Account): Profile {
  const { appleSubject, createdAt, ...settings } = account;
  const { min, max } = budgetOf(account);
  return { ...settings, budgetMin: min, budgetMax: max, createdAt: createdAt.toISOString() };
}

function changedBudget(before: Budget, change: ProfileChange, rates: Rates): Budget {
  const { currency = before.currency } = change;
  if (currency !== before.currency && !rates.perEuro[currency]) {
    throw new Refusal('bad_request', `currency: There is no exchange rate for ${currency}`);
  }
  const converted = roundBudgetIn(before, currency, rates);
  const { budgetMin: min = converted?.min, budgetMax: max = converted?.max } = change;
  if (min === undefined || max === undefined) {
    throw new Refusal(
      'bad_request',
      `currency: ${before.currency} has no rate now, so send the budget as well`,
    );
  }
  if (min > max) {
    const field = change.budgetMax === undefined ? 'budgetMin' : 'budgetMax';
    throw new Refusal('bad_request', `${field}: The maximum must not be below the minimum`);
  }
  if (change.budgetMax !== undefined && toMinor(max, currency) === 0) {
    throw new Refusal('bad_request', `budgetMax: This amount rounds to 0 ${currency}`);
  }
  return { min, max, currency };
}

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  return toProfile(
    await db
      .selectFrom('account')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(accountDeleted),
  );
}

export async function changeProfile(db: Db, userId: string, change: ProfileChange): Promise<Profile> {
  const rates = await currentRates(db);
  return db.transaction().execute(async (transaction) => {
    const before = await transaction
      .selectFrom('account')
      .select(['budgetMin', 'budgetMax', 'currency'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(accountDeleted);
    const { min, max, currency } = changedBudget(budgetOf(before), change, rates);
    const after = await transaction
      .updateTable('account')
      .set({
        ...change,
        budgetMin: toMinor(min, currency),
        budgetMax: toMinor(max, currency),
        preferredCategories: change.preferredCategories && [...new Set(change.preferredCategories)],
      })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toProfile(after);
  });
}

import { useState } from 'react';
import { profileChangeSchema, type Profile } from '../../../core/api/account';
import { roundBudgetIn } from '../../../core/budget';
import { parseAmount } from '../../utils/format/money';
import { useAppSelector } from '../../utils/store/hooks';
import { selectRates } from '../../utils/store/selectors';

type Ends<Value> = { budgetMin: Value; budgetMax: Value };
type End = keyof Ends<unknown>;

/** An amount as it was written, and the currency that stood beside it. */
interface Written {
  text: string;
  currency: string;
}

export interface BudgetForm {
  text: Ends<string>;
  currency: string;
  typed: boolean;
  errors: Partial<Ends<string>>;
  edit: (end: End, text: string) => void;
  /** The amounts if the server's rules accept them; otherwise null, and the errors show. */
  validate: () => Ends<number> | null;
}

/** The profile's budget, for editing in `currency`. When that changes, the amounts are converted. */
export function useBudgetForm(profile: Profile, currency = profile.currency): BudgetForm {
  const rates = useAppSelector(selectRates);
  const [edits, setEdits] = useState<Partial<Ends<Written>>>({});
  const [errors, setErrors] = useState<BudgetForm['errors']>({});

  function textOf(end: End): string {
    const written = edits[end] ?? { text: String(profile[end]), currency: profile.currency };
    const amount = parseAmount(written.text);
    if (written.currency === currency || !rates || !amount) return written.text;
    const band = roundBudgetIn({ min: amount, max: amount, currency: written.currency }, currency, rates);
    return band ? String(end === 'budgetMin' ? band.min : band.max) : written.text;
  }
  const text = { budgetMin: textOf('budgetMin'), budgetMax: textOf('budgetMax') };

  return {
    text,
    currency,
    typed: Object.keys(edits).length > 0,
    errors,
    edit(end, typed) {
      setEdits({ ...edits, [end]: { text: typed, currency } });
      setErrors({});
    },
    validate() {
      const amounts = {
        budgetMin: parseAmount(text.budgetMin || '0'),
        budgetMax: parseAmount(text.budgetMax),
      };
      const issues = profileChangeSchema.safeParse(amounts).error?.issues ?? [];
      setErrors(
        Object.fromEntries(
          issues.map(({ path, code, message }) => [
            path[0],
            code === 'invalid_type' ? 'Enter an amount' : message,
          ]),
        ),
      );
      return issues.length > 0 ? null : amounts;
    },
  };
}

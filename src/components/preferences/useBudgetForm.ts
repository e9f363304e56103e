import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { profileChangeSchema } from '../../../core/api/account';
import { parseAmount } from '../../utils/format/money';

type Ends<Value> = { budgetMin: Value; budgetMax: Value };

export interface BudgetForm {
  text: Ends<string>;
  typed: boolean;
  errors: Partial<Ends<string>>;
  edit: (change: Partial<Ends<string>>) => void;
  /** Replaces the amounts that the shopper has not typed over. */
  suggest: (amounts: Ends<number>) => void;
  /** The amounts if the server's rules accept them; otherwise null, and the errors show. */
  validate: () => Ends<number> | null;
}

export function useBudgetForm({ budgetMin, budgetMax }: Ends<number>): BudgetForm {
  const [suggested, suggest] = useState({ budgetMin, budgetMax });
  const [edits, setEdits] = useState<Partial<Ends<string>>>({});
  const [errors, setErrors] = useState<BudgetForm['errors']>({});
  const text = { ...mapValues(suggested, String), ...edits };
  return {
    text,
    typed: Object.keys(edits).length > 0,
    errors,
    suggest,
    edit(change) {
      setEdits({ ...edits, ...change });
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

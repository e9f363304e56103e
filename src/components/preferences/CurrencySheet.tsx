import currencyCodes from 'currency-codes';
import type { ReactElement } from 'react';
import { formatAmount } from '../../utils/format/money';
import { useAppSelector } from '../../utils/store/hooks';
import { selectCurrencies } from '../../utils/store/selectors';
import { SearchSheet } from './SearchSheet';

interface Props {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

/** The server has rates for well over a hundred currencies; the rest are found by searching. */
const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];

const describe = (code: string) => ({ name: `${code} · ${currencyCodes.code(code)?.currency}` });

/** By its code, name, country ("korea", "japanese") or sign. */
function answersTo(code: string, wanted: string): boolean {
  const countries = (currencyCodes.code(code)?.countries ?? []).map((country) => country.toLowerCase());
  if (/^[^a-z\d\s]/.test(wanted) && formatAmount(0, code).includes(wanted)) return true;
  return (
    describe(code).name.toLowerCase().includes(wanted) ||
    countries.some((country) => country.includes(wanted) || wanted.startsWith(country.split(' (')[0]!))
  );
}

export function CurrencySheet(choice: Props): ReactElement {
  const currencies = useAppSelector(selectCurrencies);
  return (
    <SearchSheet
      title="Currency"
      searchLabel="Search currencies"
      noneFound="No currency has that name, code or country."
      options={[choice.value, ...COMMON.filter((code) => currencies.includes(code)), ...currencies]}
      describe={describe}
      answersTo={answersTo}
      {...choice}
    />
  );
}

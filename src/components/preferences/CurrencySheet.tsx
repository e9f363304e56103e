import currencyCodes from 'currency-codes';
import { useState, type ReactElement } from 'react';
import { formatAmount } from '../../utils/format/money';
import { useAppSelector } from '../../utils/store/hooks';
import { selectCurrencies } from '../../utils/store/selectors';
import { Field } from '../Field';
import { RadioList } from '../RadioList';
import { Sheet } from '../Sheet';
import { Type } from '../Type';

interface Props {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

/** The server has rates for well over a hundred currencies; the rest are found by searching. */
const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];
const MOST_SHOWN = 12;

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

export function CurrencySheet({ value, onChange, onClose }: Props): ReactElement {
  const currencies = useAppSelector(selectCurrencies);
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = [
    ...new Set([value, ...COMMON.filter((code) => currencies.includes(code)), ...currencies]),
  ].filter((code) => answersTo(code, wanted));
  return (
    <Sheet title="Currency" onClose={onClose}>
      <Field label="Search currencies" autoCorrect={false} value={search} onChangeText={setSearch} />
      <RadioList
        label="Currency"
        options={found.slice(0, MOST_SHOWN)}
        describe={describe}
        value={value}
        onChange={(currency) => {
          onChange(currency);
          onClose();
        }}
      />
      {found.length === 0 && <Type tone="quiet">No currency has that name, code or country.</Type>}
      {found.length > MOST_SHOWN && (
        <Type variant="small" tone="quiet">
          Search to find {found.length - MOST_SHOWN} more.
        </Type>
      )}
    </Sheet>
  );
}

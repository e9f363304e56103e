import currencyCodes from 'currency-codes';
import { useState, type ReactElement } from 'react';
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

export function CurrencySheet({ value, onChange, onClose }: Props): ReactElement {
  const currencies = useAppSelector(selectCurrencies);
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = [
    ...new Set([value, ...COMMON.filter((code) => currencies.includes(code)), ...currencies]),
  ].filter((code) => describe(code).name.toLowerCase().includes(wanted));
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
      {found.length === 0 && <Type tone="quiet">No currency has that name or code.</Type>}
      {found.length > MOST_SHOWN && (
        <Type variant="small" tone="quiet">
          Search to find {found.length - MOST_SHOWN} more.
        </Type>
      )}
    </Sheet>
  );
}

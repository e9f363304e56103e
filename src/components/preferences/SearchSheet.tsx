import { useState, type ReactElement } from 'react';
import { Field } from '../controls/Field';
import { RadioList } from '../controls/RadioList';
import { Sheet } from '../overlays/Sheet';
import { Type } from '../layout/Type';

interface Props {
  title: string;
  searchLabel: string;
  /** Shown when the search finds nothing. */
  noneFound: string;
  /** The likeliest first. */
  options: readonly string[];
  describe: (option: string) => { name: string };
  /** `wanted` is trimmed and in lower case. */
  answersTo: (option: string, wanted: string) => boolean;
  value: string | undefined;
  onChange: (option: string) => void;
  onClose: () => void;
}

const MOST_SHOWN = 12;

/** Chooses one of more options than a sheet can list. */
export function SearchSheet({
  title,
  searchLabel,
  noneFound,
  options,
  answersTo,
  onChange,
  onClose,
  ...list
}: Props): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = [...new Set(options)].filter((option) => answersTo(option, wanted));
  return (
    <Sheet title={title} onClose={onClose}>
      <Field label={searchLabel} autoCorrect={false} value={search} onChangeText={setSearch} />
      <RadioList
        {...list}
        label={title}
        options={found.slice(0, MOST_SHOWN)}
        onChange={(option) => {
          onChange(option);
          onClose();
        }}
      />
      {found.length === 0 && <Type tone="quiet">{noneFound}</Type>}
      {found.length > MOST_SHOWN && (
        <Type variant="small" tone="quiet">
          Search to find {found.length - MOST_SHOWN} more.
        </Type>
      )}
    </Sheet>
  );
}

import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { COUNTRIES, countryName } from '../../../core/countries';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { SearchSheet } from './SearchSheet';
import { useSaveProfile } from './useSaveProfile';

const COMMON = ['US', 'GB', 'CA', 'AU', 'DE', 'FR'];

const answersTo = (code: string, wanted: string): boolean =>
  deburr(countryName(code)).toLowerCase().includes(deburr(wanted)) ||
  code === (wanted === 'uk' ? 'GB' : wanted.toUpperCase());

interface Props {
  value: string | null | undefined;
  onChange: (country: string) => void;
  onClose: () => void;
}

export function CountrySearchSheet({ value, ...choice }: Props): ReactElement {
  return (
    <SearchSheet
      title="Deliver to"
      searchLabel="Search countries"
      noneFound="No country has that name."
      options={[value ?? [], COMMON, sortBy(COUNTRIES, countryName)].flat()}
      describe={(code) => ({ name: countryName(code) })}
      answersTo={answersTo}
      value={value ?? undefined}
      {...choice}
    />
  );
}

/** Changes the profile's country at a tap. */
export function CountrySheet({ onClose }: Pick<Props, 'onClose'>): ReactElement {
  const profile = useAppSelector(selectProfile);
  const save = useSaveProfile();
  return (
    <CountrySearchSheet
      value={profile?.country}
      onChange={(country) => save({ country })}
      onClose={onClose}
    />
  );
}

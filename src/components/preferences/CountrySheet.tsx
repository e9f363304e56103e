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

export function CountrySheet({ onClose }: { onClose: () => void }): ReactElement {
  const country = useAppSelector(selectProfile)?.country ?? undefined;
  const save = useSaveProfile();
  return (
    <SearchSheet
      title="Deliver to"
      searchLabel="Search countries"
      noneFound="No country has that name."
      options={[country ?? [], COMMON, sortBy(COUNTRIES, countryName)].flat()}
      describe={(code) => ({ name: countryName(code) })}
      answersTo={answersTo}
      value={country}
      onChange={(code) => save({ country: code })}
      onClose={onClose}
    />
  );
}

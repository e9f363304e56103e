import { getCountry } from 'react-native-localize';
import { isCountry } from '../../../core/countries';
import type { PhoneCountry } from './types';

/** On iOS `Intl`'s locale follows the language, which need not name the phone's region. */
export const phoneCountry: PhoneCountry = () => {
  const region = getCountry();
  return isCountry(region) ? region : null;
};

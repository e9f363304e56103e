import { Linking } from 'react-native';
import type { OpenSettings } from './types';

export const openSettings: OpenSettings = () => Linking.openSettings();

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Action } from '../controls/Action';

/** The next step when the shops have nothing. */
export function SearchTheWeb({ words }: { words: string }): ReactElement {
  const navigation = useNavigation();
  const url = `https://www.google.com/search?q=${encodeURIComponent(`buy ${words}`)}`;
  return (
    <Action
      kind="outline"
      icon="magnify"
      label="Search the web"
      onPress={() => navigation.navigate('Browser', { url, retailer: 'Google', available: true })}
    />
  );
}

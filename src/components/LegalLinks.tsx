import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { PRIVACY_URL, TERMS_URL } from '../utils/api/legalPages';
import { space } from '../utils/theme/scales';
import { TextLink } from './TextLink';

export function LegalLinks({ children }: { children?: ReactElement }): ReactElement {
  return (
    <View style={styles.row}>
      <TextLink label="Terms" onPress={() => Linking.openURL(TERMS_URL)} />
      <TextLink label="Privacy" onPress={() => Linking.openURL(PRIVACY_URL)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.l },
});

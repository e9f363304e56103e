import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { config } from '../../utils/api/config';
import { space } from '../../utils/theme/scales';
import { TextLink } from '../controls/TextLink';

export function LegalLinks({ children }: { children?: ReactElement }): ReactElement {
  return (
    <View style={styles.row}>
      <TextLink label="Terms" onPress={() => Linking.openURL(`${config.serverUrl}/terms`)} />
      <TextLink label="Privacy" onPress={() => Linking.openURL(`${config.serverUrl}/privacy`)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.l },
});

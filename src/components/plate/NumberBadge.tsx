import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { onPhoto } from '../../utils/theme/palette';
import { radius } from '../../utils/theme/scales';

export function NumberBadge({ number, chosen }: { number: number; chosen: boolean }): ReactElement {
  return (
    <View style={[styles.badge, chosen && styles.chosen]}>
      <Text allowFontScaling={false} style={[styles.number, chosen && styles.chosenNumber]}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: onPhoto.ink,
    backgroundColor: onPhoto.paper,
  },
  chosen: { borderColor: onPhoto.paper, backgroundColor: onPhoto.accent },
  number: { fontSize: 13, fontWeight: '700', color: onPhoto.ink },
  chosenNumber: { color: onPhoto.paper },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { onPhoto } from '../../utils/theme/palette';
import { radius } from '../../utils/theme/scales';

interface Props {
  number: number;
  chosen: boolean;
  /** Over a piece, of which it should hide little. */
  small?: boolean;
}

export function NumberBadge({ number, chosen, small }: Props): ReactElement {
  return (
    <View style={[styles.badge, small && styles.small, chosen && styles.chosen]}>
      <Text
        allowFontScaling={false}
        style={[styles.number, small && styles.smallNumber, chosen && styles.chosenNumber]}
      >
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
  small: { width: 19, height: 19 },
  smallNumber: { fontSize: 11 },
  chosen: { borderColor: onPhoto.paper, backgroundColor: onPhoto.accent },
  number: { fontSize: 13, fontWeight: '700', color: onPhoto.ink },
  chosenNumber: { color: onPhoto.paper },
});

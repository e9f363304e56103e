import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../../components/layout/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { apple, dark } from '../../utils/theme/palette';
import { radius, space } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';

/** For Android and the browser, which have no button of Apple's own. */
export function AppleButton({ busy, onPress }: { busy: boolean; onPress: () => void }): ReactElement {
  const [backgroundColor, color] =
    usePalette() === dark ? [apple.white, apple.black] : [apple.black, apple.white];
  return (
    <Tappable
      aria-label="Continue with Apple"
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon name="apple" colour={color} />}
      <Type variant="strong" maxFontSizeMultiplier={1.3} style={[styles.label, { color }]}>
        Continue with Apple
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius.sharp,
  },
  label: { flexShrink: 1, fontSize: 19, lineHeight: 24 },
});

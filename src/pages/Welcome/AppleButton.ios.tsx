import { AppleButton as SystemButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dark } from '../../utils/theme/palette';
import { radius } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';

/** App Review accepts no logo but the one that the system draws. */
export function AppleButton({ busy, onPress }: { busy: boolean; onPress: () => void }): ReactElement {
  return (
    <SystemButton
      {...{ accessible: true, accessibilityRole: 'button', accessibilityLabel: 'Continue with Apple' }}
      buttonType={SystemButton.Type.CONTINUE}
      buttonStyle={usePalette() === dark ? SystemButton.Style.WHITE : SystemButton.Style.BLACK}
      cornerRadius={radius.sharp}
      style={[styles.button, busy && styles.busy]}
      // The native button calls this without checking that it is there.
      onPress={() => !busy && onPress()}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: 52 }, busy: { opacity: 0.6 } });

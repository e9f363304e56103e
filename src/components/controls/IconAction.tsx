import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onPhoto } from '../../utils/theme/palette';
import { radius, TOUCH } from '../../utils/theme/scales';
import { Icon, type IconName } from '../layout/Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconAction({ icon, label, onPress }: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.target}>
      <Icon name={icon} size={24} />
    </Tappable>
  );
}

/** The same on a pale disc, to stand over a picture. */
export function PictureAction({ icon, label, onPress, chosen }: Props & { chosen?: boolean }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} size={19} colour={chosen ? onPhoto.accent : onPhoto.ink} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: onPhoto.veil,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../utils/store/hooks';
import { selectOnline } from '../../utils/store/selectors';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { Icon } from '../layout/Icon';
import { Type } from '../layout/Type';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useAppSelector(selectOnline)) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={14} />
      <Type variant="fine">No connection</Type>
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s,
      padding: space.xs,
      backgroundColor: colours.well,
    },
  }),
);

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { Icon, type IconName } from '../layout/Icon';
import { Message } from './Message';

interface Props {
  icon?: IconName;
  title: string;
  detail?: string;
  /** The next step. */
  children?: ReactNode;
}

/** Why there is nothing to show, under the app's motif: a thin box with a badge on its corner. */
export function EmptyState({ icon, title, detail, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon && (
        <View style={styles.box}>
          <Icon name={icon} size={30} />
          <View style={styles.badge} />
        </View>
      )}
      <Message title={title} detail={detail} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.gutter,
      paddingVertical: space.xl,
    },
    box: {
      width: 64,
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colours.ink,
    },
    badge: {
      position: 'absolute',
      top: -8,
      left: -8,
      width: 16,
      height: 16,
      borderRadius: 8,
      backgroundColor: colours.accent,
    },
    actions: { gap: space.s, minWidth: 200, maxWidth: '100%' },
  }),
);

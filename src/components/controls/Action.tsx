import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';
import { Icon, type IconName } from '../layout/Icon';
import { Tappable } from './Tappable';
import { Type } from '../layout/Type';

export interface ActionProps {
  label: string;
  onPress: () => void;
  /** A screen has one `main` action at most. */
  kind?: 'main' | 'outline' | 'text' | 'danger';
  icon?: IconName;
  busy?: boolean;
}

const TONES = { main: 'onAccent', outline: 'ink', text: 'ink', danger: 'error' } as const;

/** Paper's own button cuts its label to one line, which loses words at large text sizes. */
export function Action({ label, onPress, kind = 'main', icon, busy = false }: ActionProps): ReactElement {
  const styles = useStyles();
  const colour = usePalette()[TONES[kind]];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.action, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        icon && <Icon name={icon} size={20} colour={colour} />
      )}
      <Type variant="strong" tone={TONES[kind]} centred style={styles.label}>
        {label}
      </Type>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    action: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s,
      paddingHorizontal: space.l,
      paddingVertical: space.s,
      borderRadius: radius.sharp,
    },
    label: { flexShrink: 1 },
    main: { backgroundColor: colours.accent },
    outline: { borderWidth: 1, borderColor: colours.ink },
    danger: { borderWidth: 1, borderColor: colours.error },
    text: { minHeight: TOUCH },
  }),
);

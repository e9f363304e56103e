import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Action } from '../../../components/controls/Action';
import { CommissionNotice } from '../../../components/products/CommissionNotice';
import { Icon, type IconName } from '../../../components/layout/Icon';
import { Tappable } from '../../../components/controls/Tappable';
import { Type } from '../../../components/layout/Type';
import { space, TOUCH } from '../../../utils/theme/scales';
import { usePalette } from '../../../utils/theme/themedStyles';

interface Props {
  available: boolean;
  /** The shopper has made it the item's pick. */
  fixed: boolean;
  searching: boolean;
  onShop: () => void;
  onPick: () => void;
  onMore: () => void;
  onDismiss: () => void;
}

interface MinorProps {
  icon: IconName;
  label: string;
  chosen?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const ICON = 22;

function MinorAction({ icon, label, chosen, busy, disabled, onPress }: MinorProps): ReactElement {
  const tone = chosen ? 'accent' : 'ink';
  const colour = usePalette()[tone];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={onPress}
      style={[styles.minor, disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON} colour={colour} />
      )}
      <Type variant="fine" tone={tone} centred maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Type>
    </Tappable>
  );
}

/** Each keeps its place from one product to the next. */
export function CompareActions({
  available,
  fixed,
  searching,
  onShop,
  onPick,
  onMore,
  onDismiss,
}: Props): ReactElement {
  return (
    <View style={styles.actions}>
      <Action kind={available ? 'main' : 'outline'} label="Shop" onPress={onShop} />
      <View style={styles.row}>
        <MinorAction
          icon={fixed ? 'check-circle' : 'check-circle-outline'}
          label={fixed ? 'Undo pick' : 'Use this one'}
          chosen={fixed}
          disabled={!available && !fixed}
          onPress={onPick}
        />
        <MinorAction icon="image-search-outline" label="More like this" busy={searching} onPress={onMore} />
        <MinorAction icon="eye-off-outline" label="Not for me" onPress={onDismiss} />
      </View>
      <CommissionNotice centred />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.xs, marginBottom: -space.m },
  row: { flexDirection: 'row' },
  minor: { flex: 1, minHeight: TOUCH, alignItems: 'center', gap: 2, paddingVertical: space.xs },
  disabled: { opacity: 0.4 },
  spinner: { height: ICON },
  label: { fontWeight: '600' },
});

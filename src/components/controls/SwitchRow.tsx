import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { onPhoto } from '../../utils/theme/palette';
import { space } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';
import { Row } from './Row';

export interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  busy?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, value, busy, onChange }: SwitchRowProps): ReactElement {
  const { accent, edge } = usePalette();
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      busy={busy}
      onPress={() => onChange(!value)}
      trailing={
        // The whole row is the control, so the switch only shows its state.
        <View aria-hidden {...{ inert: true }} style={styles.display}>
          <Switch
            value={value}
            trackColor={{ true: accent, false: edge }}
            thumbColor={onPhoto.paper}
            {...{ activeThumbColor: onPhoto.paper }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ display: { pointerEvents: 'none', marginRight: space.xs } });

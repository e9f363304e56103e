import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { onPhoto } from '../../utils/theme/palette';
import { space } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';
import { Row } from '../Row';

export const CONSENT_TERMS =
  'To find the clothes, each photo you scan is sent to Anthropic, whose AI model Claude analyses it. You can turn this off in Profile.';

interface Props {
  value: boolean;
  detail: string;
  onChange: (consent: boolean) => void;
}

export function ConsentSwitch({ value, detail, onChange }: Props): ReactElement {
  const { accent, edge } = usePalette();
  return (
    <Row
      role="switch"
      aria-checked={value}
      title="Allow photo analysis"
      detail={detail}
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

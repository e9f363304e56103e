import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/layout/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import type { StorePlan } from '../../utils/device/types';
import { PLAN_LABELS } from '../../utils/format/labels';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';

interface Props {
  storePlan: StorePlan;
  chosen: boolean;
  onPress: () => void;
}

export function PlanCard({ storePlan, chosen, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { accent, edge } = usePalette();
  const { name, period } = PLAN_LABELS[storePlan.plan];
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} size={24} colour={chosen ? accent : edge} />
      <View style={styles.plan}>
        <Type variant="heading">{name}</Type>
        {storePlan.trial && (
          <Type
            variant="small"
            tone="quiet"
          >{`${storePlan.trial.count}-${storePlan.trial.unit} free trial`}</Type>
        )}
      </View>
      <View style={styles.price}>
        <Type variant="price">{storePlan.price}</Type>
        <Type variant="small" tone="quiet">{`a ${period}`}</Type>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.m,
      padding: space.l,
      borderWidth: 1,
      borderColor: colours.edge,
      borderRadius: radius.sharp,
    },
    chosen: { borderColor: colours.accent, backgroundColor: colours.accentWash },
    plan: { flex: 1 },
    price: { flexShrink: 1, alignItems: 'flex-end' },
  }),
);

import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS, SWATCHES, type Colour } from '../../../core/colours';
import { radius, TOUCH } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { Tappable } from '../controls/Tappable';

interface Props {
  value: string;
  onChange: (colour: Colour) => void;
}

export function ColourSwatches({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {COLOURS.map((colour) => (
        <Tappable
          key={colour}
          role="radio"
          aria-label={upperFirst(colour)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.target}
        >
          <View style={[styles.ring, colour === value && styles.chosen]}>
            <View style={[styles.swatch, { backgroundColor: SWATCHES[colour] }]} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap' },
    target: {
      width: '14.28%',
      minWidth: TOUCH,
      height: TOUCH,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: { padding: 3, borderRadius: radius.round, borderWidth: 2, borderColor: 'transparent' },
    chosen: { borderColor: colours.ink },
    swatch: {
      width: 32,
      height: 32,
      borderRadius: radius.round,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colours.edge,
    },
  }),
);

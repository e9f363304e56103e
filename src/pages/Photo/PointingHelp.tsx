import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../../core/api/scans';
import { centreOf } from '../../../core/boxes';
import { Pill } from '../../components/controls/Pill';
import { Type } from '../../components/layout/Type';
import { isChosen } from '../../utils/format/look';
import { space } from '../../utils/theme/scales';

interface Props {
  people: readonly Person[];
  onRead: (index: number) => void;
}

function placeInRow(place: number, count: number): string {
  if (place === 0) return 'On the left';
  if (place === count - 1) return 'On the right';
  return count === 3 ? 'In the middle' : `Number ${place + 1} from the left`;
}

/** How to point. The other people are listed too, since a screen reader cannot point at them. */
export function PointingHelp({ people, onRead }: Props): ReactElement {
  const row = sortBy(people, ({ box }) => centreOf(box).x);
  const anyOther = !people.every(isChosen);
  return (
    <View style={styles.help}>
      <Type role="heading" variant="heading">
        {anyOther ? 'Shop someone else' : 'Point at anything'}
      </Type>
      <Type variant="small" tone="quiet">
        {`Tap ${anyOther ? 'a person or ' : ''}a piece, or drag a box around it. Pinch to zoom.`}
      </Type>
      <View style={styles.people}>
        {row.map((person, place) => {
          const label = placeInRow(place, row.length);
          return isChosen(person) ? null : (
            <Pill
              key={label}
              icon="account-outline"
              label={label}
              name={`${person.read ? 'Go back to' : 'Read'} the outfit of the person: ${label}`}
              onPress={() => onRead(people.indexOf(person))}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  help: { gap: space.xs, paddingTop: space.s },
  people: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingTop: space.xs },
});

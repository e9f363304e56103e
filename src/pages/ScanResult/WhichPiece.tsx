import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/feedback/ErrorText';
import { useScanChange } from '../../components/look/useScanChange';
import { CroppedPhoto } from '../../components/photo/CroppedPhoto';
import { Tappable } from '../../components/controls/Tappable';
import { TextLink } from '../../components/controls/TextLink';
import { Type } from '../../components/layout/Type';
import type { Size } from '../../utils/format/photoLayout';
import type { ScanResult } from '../../utils/store/useScanResult';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles, usePalette } from '../../utils/theme/themedStyles';

interface Props {
  result: ScanResult;
  uri: string | undefined;
  photo: Size;
  onAnswered: (itemId: string) => void;
}

const CROP = { width: 40, height: 50 };

/** Asks which item is the linked product, since no saving is claimed until that is known. */
export function WhichPiece({ result: { scanId, items }, uri, photo, onAnswered }: Props): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const navigation = useNavigation();
  const task = useScanChange(scanId);
  const [answer, setAnswer] = useState<string | null>();

  async function send(itemId: string | null): Promise<void> {
    if (task.busy) return;
    setAnswer(itemId);
    const { ok } = await task.run({ original: itemId });
    if (ok && itemId) onAnswered(itemId);
  }
  const spinner = (itemId: string | null) =>
    task.busy && answer === itemId && <ActivityIndicator aria-label="Saving" color={accent} />;

  return (
    <View testID="which-piece" style={styles.question}>
      <Type role="heading" aria-level={2} variant="heading">
        Which piece is it?
      </Type>
      <Type variant="small" tone="quiet">
        Choose the one that the page sells, to see what you can save on it.
      </Type>
      <View style={styles.choices}>
        {items.map(({ id, box, name }) => (
          <Tappable key={id} onPress={() => send(id)} style={styles.choice}>
            <CroppedPhoto uri={uri} photo={photo} frame={CROP} focus={box} />
            <Type variant="small" numberOfLines={3} style={styles.name}>
              {name}
            </Type>
            {spinner(id)}
          </Tappable>
        ))}
      </View>
      <ErrorText message={task.failure?.message} />
      <View style={styles.links}>
        <TextLink strong label="Point at it" onPress={() => navigation.navigate('Photo', { scanId })} />
        <TextLink label="None of these" onPress={() => send(null)} />
        {spinner(null)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    question: { gap: space.xs },
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.xs },
    choice: {
      flexGrow: 1,
      flexBasis: '45%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      padding: space.xs,
      borderWidth: 1,
      borderColor: colours.edge,
      borderRadius: radius.sharp,
    },
    name: { flex: 1, fontWeight: '600' },
    links: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  }),
);

import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '../../components/controls/TextLink';
import { Type } from '../../components/layout/Type';
import { space } from '../../utils/theme/scales';
import { LookStrip } from './LookStrip';
import { WhichPiece } from './WhichPiece';

type Props = ComponentProps<typeof WhichPiece> & { width: number };

/** What follows a linked product's piece: a way to name another as the product, and the look. */
export function AlsoInPhoto({ width, ...question }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <View style={styles.also}>
      {asking ? (
        <WhichPiece
          {...question}
          onAnswered={(itemId) => {
            setAsking(false);
            question.onAnswered(itemId);
          }}
        />
      ) : (
        <View style={styles.link}>
          <TextLink label="The page sells another piece" onPress={() => setAsking(true)} />
        </View>
      )}
      <Type role="heading" aria-level={2} variant="heading">
        Also in this photo
      </Type>
      <LookStrip result={question.result} width={width / 2} inRow />
    </View>
  );
}

const styles = StyleSheet.create({
  also: { gap: space.s, marginBottom: space.m },
  link: { alignItems: 'flex-start' },
});

import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Match } from '../../../../core/api/products';
import { ASPECTS, differencesOf, type Cut } from '../../../../core/cut';
import { factsText } from '../../../../core/productFacts';
import { Icon, type IconName } from '../../../components/layout/Icon';
import { ProductPrice, scoreText } from '../../../components/products/ProductWords';
import { Type } from '../../../components/layout/Type';
import { cutLabel, DIFFERENCE_LABELS } from '../../../utils/format/labels';
import { space, TOUCH, typeScale } from '../../../utils/theme/scales';
import { usePalette } from '../../../utils/theme/themedStyles';

interface Props {
  product: Match;
  available: boolean;
  online: boolean;
  /** The item's. */
  cut: Cut;
  position: number;
  count: number;
  onStep: (by: 1 | -1) => void;
}

/** The title, the shop, the size and the cut. */
const USUAL_LINES = 4;

/** Not a Tappable: quick taps here are meant, and each is a step. */
function Step({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress?: () => void;
}): ReactElement {
  const { ink, rule } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.step, pressed && styles.pressed]}
    >
      <Icon name={icon} size={28} colour={onPress ? ink : rule} />
    </Pressable>
  );
}

function CutLine({
  icon,
  lead,
  words,
}: {
  icon: IconName;
  lead: string;
  words: string[];
}): ReactElement | null {
  if (words.length === 0) return null;
  return (
    <View style={styles.cut}>
      <Icon name={icon} size={16} />
      <Type variant="small" style={styles.shrink}>{`${lead}: ${words.join(', ').toLowerCase()}`}</Type>
    </View>
  );
}

/** What a shopper weighs: the price, the size, and where the cut surely agrees with the piece or differs. */
export function ComparedWords({
  product,
  available,
  online,
  cut,
  position,
  count,
  onStep,
}: Props): ReactElement {
  const { title, retailer, score, cut: own = {} } = product;
  const facts = factsText(product);
  const same = ASPECTS.flatMap((aspect) => {
    const value = own[aspect];
    return value && value === cut[aspect] ? cutLabel(aspect, value).name : [];
  });
  const differences = differencesOf(cut, own).map((difference) => DIFFERENCE_LABELS[difference]);

  // The words keep the most room that they have needed, or the arrows would move under the finger.
  const { fontScale } = useWindowDimensions();
  const [minHeight, setMinHeight] = useState(
    USUAL_LINES * (typeScale.small.lineHeight * fontScale + space.xs),
  );

  return (
    <View testID="compared-words" style={styles.all}>
      <View style={styles.top}>
        <View style={styles.grow}>
          <ProductPrice product={{ ...product, available }} />
        </View>
        <Step
          icon="chevron-left"
          label="Previous match"
          onPress={position > 0 ? () => onStep(-1) : undefined}
        />
        <Type
          testID="compared-position"
          variant="fine"
          tone="quiet"
          centred
          maxFontSizeMultiplier={1.3}
          style={styles.position}
        >
          {`${position + 1} of ${count}`}
        </Type>
        <Step
          icon="chevron-right"
          label="Next match"
          onPress={position < count - 1 ? () => onStep(1) : undefined}
        />
      </View>
      <View
        aria-live="polite"
        onLayout={({ nativeEvent }) => setMinHeight((least) => Math.max(least, nativeEvent.layout.height))}
        style={[styles.words, { minHeight }]}
      >
        <Type testID="product-title" variant="small" numberOfLines={2} style={styles.title}>
          {title}
        </Type>
        {!available && (
          <Type variant="small" tone="error">
            This product may no longer be available
          </Type>
        )}
        <Type variant="small" tone="quiet">
          {`${retailer} · ${scoreText(score)}`}
        </Type>
        {facts ? <Type variant="small">{facts}</Type> : null}
        <View style={styles.cuts}>
          <CutLine icon="not-equal-variant" lead="Differs" words={differences} />
          <CutLine icon="check" lead="Same" words={same} />
        </View>
        {!online && (
          <Type variant="fine" tone="quiet">
            No connection, so the price is as last seen.
          </Type>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  all: { marginTop: -space.m },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -space.m },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  step: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  position: { minWidth: 48, fontVariant: ['tabular-nums'] },
  words: { gap: space.xs },
  title: { fontWeight: '600' },
  cuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, rowGap: space.xs },
  cut: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});

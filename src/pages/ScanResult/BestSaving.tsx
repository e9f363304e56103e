import maxBy from 'lodash/maxBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Match } from '../../../core/api/products';
import { isLoose } from '../../../core/look';
import { BigPrice } from '../../components/look/BigPrice';
import { Overlay } from '../../components/overlays/Overlay';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { formatPrice } from '../../utils/format/money';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { CompareSheet } from './compare/CompareSheet';

interface Props {
  /** The original's. */
  item: ResultItem;
  result: ScanResult;
  width: number;
}

/** The most that a lookalike saves on the original. A loose match is no lookalike, however cheap. */
export function BestSaving({ item, result, width }: Props): ReactElement {
  const [compared, setCompared] = useState<Match>();
  const best = maxBy(
    item.matches.filter((match) => !isLoose(match)),
    ({ saving }) => saving?.amount,
  );
  return (
    <>
      {best?.saving && (
        <Tappable testID="best-saving" onPress={() => setCompared(best)}>
          <Type variant="label" tone="quiet">
            Save up to
          </Type>
          <BigPrice testID="saving-total" price={best.saving} variant="title" width={width} />
          <Type variant="fine" tone="accent" style={styles.link}>
            {`See it for ${formatPrice(best.displayPrice)}`}
          </Type>
        </Tappable>
      )}
      {compared && (
        <Overlay>
          <CompareSheet item={item} result={result} first={compared} onClose={() => setCompared(undefined)} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { fontWeight: '600', textDecorationLine: 'underline' } });

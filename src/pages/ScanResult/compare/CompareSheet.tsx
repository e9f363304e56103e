import truncate from 'lodash/truncate';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Match } from '../../../../core/api/products';
import { useItemChoice } from '../../../components/look/useItemChoice';
import { Note } from '../../../components/feedback/Note';
import { useNotice } from '../../../components/feedback/Notices';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextLink } from '../../../components/controls/TextLink';
import { useStableHandler } from '../../../components/controls/useStableHandler';
import { useOpenProduct } from '../../../components/products/useOpenProduct';
import { formatPrice } from '../../../utils/format/money';
import { useAppDispatch, useAppSelector, useTask } from '../../../utils/store/hooks';
import { useScanPhoto } from '../../../utils/store/pictureHooks';
import { selectOnline } from '../../../utils/store/selectors';
import { dismissProduct, findMoreLike } from '../../../utils/store/thunks/products';
import type { ResultItem, ScanResult } from '../../../utils/store/useScanResult';
import { space } from '../../../utils/theme/scales';
import { CompareActions } from './CompareActions';
import { ComparedWords } from './ComparedWords';
import { SideBySide } from './SideBySide';
import { useAvailable, useCompared } from './useCompared';

interface Props {
  item: ResultItem;
  result: ScanResult;
  first: Match;
  onClose: () => void;
}

/** What the last action came to. Told in the sheet, since a screen reader cannot leave it for a snackbar's Undo. */
interface Outcome {
  message: string;
  undo?: () => void;
}

/** Steps through an item's matches, each beside the piece from the photo. Render it inside an Overlay. */
export function CompareSheet({ item, result, first, onClose }: Props): ReactElement {
  const { scanId, scan, look } = result;
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const open = useOpenProduct();
  const choose = useItemChoice(scanId, item.id);
  const uri = useScanPhoto(scanId);
  const online = useAppSelector(selectOnline);
  const search = useTask(findMoreLike);

  const pick = look.picks.find(({ itemId }) => itemId === item.id);
  const { products, position, product, like, show, showLike, showMatches } = useCompared(
    item.matches,
    pick?.match,
    first,
  );
  const available = useAvailable(product.id);
  const inLook = pick?.match.id === product.id;
  const fixed = inLook && pick.fixed;

  const [outcome, setOutcome] = useState<Outcome>();
  const onShow = useRef(product.id);
  useEffect(() => void (onShow.current = product.id), [product.id]);

  function tell(next: Outcome): void {
    setOutcome(next);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(next.message);
  }

  function step(by: 1 | -1): void {
    const next = products[position + by];
    if (!next) return;
    show(next);
    setOutcome(undefined);
    AccessibilityInfo.announceForAccessibility(`${next.title}, ${formatPrice(next.displayPrice)}`);
  }

  async function findMore(): Promise<void> {
    if (!online) return tell({ message: 'More like this needs a connection' });
    const found = await search.run({ scanId, itemId: item.id, productId: product.id });
    if (onShow.current !== product.id) return;
    if (!found.ok) return tell({ message: found.failure.message });
    const { matches, nearestPrice } = found.value;
    if (matches.length === 0) {
      const nearest = nearestPrice && ` in budget. The nearest costs ${formatPrice(nearestPrice)}`;
      return tell({ message: `Nothing more like this${nearest ?? ''}.` });
    }
    showLike(product, matches);
    setOutcome(undefined);
  }

  function dismiss(): void {
    const showAgain = dispatch(dismissProduct(product));
    // Left fixed, it would be reported as a lost pick.
    const wasPicked = pick?.fixed && pick.match.styleId === product.styleId;
    if (wasPicked) choose('best');
    const message = "You won't see that one again";
    const undo = () => {
      showAgain();
      if (wasPicked) choose(pick.match);
      show(product);
      setOutcome(undefined);
    };
    const next = products[position + 1] ?? products[position - 1];
    if (next) {
      show(next);
      tell({ message, undo });
    } else {
      onClose();
      notify({ message, undo });
    }
  }

  // So that a step leaves the actions as they are.
  const actions = {
    onShop: useStableHandler(() => open({ ...product, available })),
    onPick: useStableHandler(() => choose(fixed ? 'best' : product)),
    onMore: useStableHandler(findMore),
    onDismiss: useStableHandler(dismiss),
  };

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={<CompareActions available={available} fixed={fixed} searching={search.busy} {...actions} />}
    >
      {/* The sheet grows upwards, so a note at its top moves nothing under the finger. */}
      {outcome ? (
        <View style={styles.note}>
          <Note text={outcome.message}>
            {outcome.undo && <TextLink strong label="Undo" onPress={outcome.undo} />}
          </Note>
        </View>
      ) : (
        like && (
          <View style={styles.note}>
            <Note text={`More like ${truncate(like.title, { length: 20, omission: '…' })}`}>
              <TextLink strong label="Back" name="Back to matches" onPress={showMatches} />
            </Note>
          </View>
        )
      )}
      <SideBySide
        uri={uri}
        photo={scan!.photo!}
        box={item.box}
        products={products}
        position={position}
        inLook={inLook}
        onStep={step}
      />
      <ComparedWords
        product={product}
        available={available}
        online={online}
        cut={item.cut ?? {}}
        position={position}
        count={products.length}
        onStep={step}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { marginTop: -space.s, marginBottom: -space.l } });

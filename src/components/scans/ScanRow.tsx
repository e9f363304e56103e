import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DisplayPrice } from '../../../core/money';
import { priceIn } from '../../../core/preview';
import { useNow } from '../../utils/device/useNow';
import { formatMoment } from '../../utils/format/dates';
import { countOf, siteOf, SOURCE_LABELS } from '../../utils/format/labels';
import { formatLookPrice } from '../../utils/format/look';
import { useAppSelector } from '../../utils/store/hooks';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import { selectChoices } from '../../utils/store/resultTerms';
import { scanFailure } from '../../utils/store/scanFailure';
import { selectProfile, selectRates, selectScanNames } from '../../utils/store/selectors';
import type { ScanRecord } from '../../utils/store/types';
import { Chevron } from '../controls/Chevron';
import { Picture } from '../layout/Picture';
import { Row } from '../controls/Row';
import { Type } from '../layout/Type';

const STATUS_LABELS = {
  pending: 'Pending',
  analysing: 'Analysing…',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

function statusOf({ status, itemCount }: ScanRecord): string {
  if (status !== 'done') return STATUS_LABELS[status];
  return itemCount === 0 ? 'No outfit found' : countOf(itemCount, 'item');
}

/** The price was noted in the currency that the shopper had then. */
function LookPrice({ price }: { price: DisplayPrice }): ReactElement {
  const currency = useAppSelector((state) => selectProfile(state)?.currency) ?? price.currency;
  const rates = useAppSelector(selectRates);
  const converted =
    currency !== price.currency &&
    priceIn(currency, { price: price.amount, currency: price.currency }, rates);
  return <Type variant="price">{formatLookPrice(converted || price)}</Type>;
}

export function ScanRow({ scan, aside }: { scan: ScanRecord; aside?: ReactElement }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const source = siteOf(scan.sourceUrl ?? '') ?? SOURCE_LABELS[scan.sourceType];
  const waitsFor = scan.status === 'pending' ? scanFailure(scan)?.message : undefined;
  const name = useAppSelector((state) => selectScanNames(state)[scan.id]);
  const price = useAppSelector((state) => (name && !aside ? selectChoices(state, scan.id).price : null));
  const about = name ? `${statusOf(scan)} · ${source}` : source;
  return (
    <Row
      testID={scan.status === 'pending' ? 'pending-share' : 'scan-row'}
      leading={<Picture uri={useScanPhoto(scan.id)} width={64} />}
      title={name ?? statusOf(scan)}
      tone={scan.status === 'failed' ? 'error' : 'ink'}
      detail={`${formatMoment(scan.createdAt, now)}\n${waitsFor ?? about}`}
      trailing={price ? <LookPrice price={price} /> : !aside && <Chevron />}
      aside={aside}
      onPress={() =>
        navigation.navigate(scan.status === 'done' ? 'ScanResult' : 'Analysing', { scanId: scan.id })
      }
    />
  );
}

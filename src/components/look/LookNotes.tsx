import type { ReactElement } from 'react';
import { lostText } from '../../../core/productFacts';
import { useAppDispatch } from '../../utils/store/hooks';
import { chooseForItem } from '../../utils/store/thunks/choices';
import type { ScanResult } from '../../utils/store/useScanResult';
import { Note } from '../feedback/Note';
import { TextLink } from '../controls/TextLink';

/** What has changed, or may yet change, the look without the shopper's say. */
export function LookNotes({ result }: { result: ScanResult }): ReactElement {
  const dispatch = useAppDispatch();
  const { scanId, look, stillReading } = result;
  return (
    <>
      {stillReading && <Note text="The shops are still being read. More matches will appear here." />}
      {look.lost.map(({ itemId, title, reason }) => (
        <Note key={itemId} text={`“${title}” is ${lostText(reason)}, so the look was refitted.`}>
          <TextLink label="OK" onPress={() => dispatch(chooseForItem(scanId, itemId, 'best'))} />
        </Note>
      ))}
    </>
  );
}

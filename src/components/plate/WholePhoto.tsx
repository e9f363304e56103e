import type { ReactElement, ReactNode } from 'react';
import { WHOLE_PHOTO, type Size } from '../../utils/format/plateLayout';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import type { ScanRecord } from '../../utils/store/types';
import { FittedFrame } from './FittedFrame';
import { Plate } from './Plate';

interface Props {
  scan: ScanRecord;
  children?: (frame: Size) => ReactNode;
}

/** Stands in until the server has fetched a link's picture. */
const UNKNOWN_SHAPE = { width: 4, height: 5 };

/** A scan's photo, uncropped and as large as the page allows. */
export function WholePhoto({ scan, children }: Props): ReactElement {
  const uri = useScanPhoto(scan.id);
  const shape = scan.photo ?? UNKNOWN_SHAPE;
  return (
    <FittedFrame shape={shape}>
      {(frame) => (
        <Plate uri={uri} label="Your photo" photo={shape} frame={frame} focus={WHOLE_PHOTO}>
          {() => children?.(frame)}
        </Plate>
      )}
    </FittedFrame>
  );
}

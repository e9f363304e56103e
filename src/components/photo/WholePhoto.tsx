import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { siteOf } from '../../utils/format/labels';
import { WHOLE_PHOTO, type Size } from '../../utils/format/photoLayout';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import type { ScanRecord } from '../../utils/store/types';
import { space } from '../../utils/theme/scales';
import { Icon } from '../layout/Icon';
import { Type } from '../layout/Type';
import { FittedFrame } from './FittedFrame';
import { CroppedPhoto } from './CroppedPhoto';

interface Props {
  scan: ScanRecord;
  children?: (frame: Size) => ReactNode;
}

/** Stands in until the server has fetched a link's picture. */
const UNKNOWN_SHAPE = { width: 4, height: 5 };

/** A scan's photo, uncropped and as large as the page allows. */
export function WholePhoto({ scan, children }: Props): ReactElement {
  const uri = useScanPhoto(scan.id);
  const site = siteOf(scan.sourceUrl ?? '');
  const shape = scan.photo ?? UNKNOWN_SHAPE;
  return (
    <FittedFrame shape={shape}>
      {(frame) => (
        <CroppedPhoto uri={uri} label="Your photo" photo={shape} frame={frame} focus={WHOLE_PHOTO}>
          {() => (
            <>
              {!uri && site && (
                <View style={styles.source}>
                  <Icon name="link-variant" size={32} />
                  <Type variant="small" tone="quiet">
                    {site}
                  </Type>
                </View>
              )}
              {children?.(frame)}
            </>
          )}
        </CroppedPhoto>
      )}
    </FittedFrame>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.s },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Action } from '../../components/controls/Action';
import { FailureDialog } from '../../components/overlays/FailureDialog';
import { MessageDialog } from '../../components/overlays/MessageDialog';
import type { PageProps } from '../../components/navigation/routes';
import { Page, PageBody } from '../../components/layout/Page';
import { BoxOverlay } from '../../components/photo/BoxOverlay';
import { WholePhoto } from '../../components/photo/WholePhoto';
import { TopBar } from '../../components/layout/TopBar';
import { useScanPicker } from '../../components/scans/useScanPicker';
import { useNow } from '../../utils/device/useNow';
import { useAppDispatch, useTask } from '../../utils/store/hooks';
import { canRetry, meetsDailyLimit } from '../../utils/store/scanFailure';
import { cancelScan, retryScan } from '../../utils/store/thunks/scans';
import { useScanResult } from '../../utils/store/useScanResult';
import { MOTION_MS } from '../../utils/theme/scales';
import { FirstMatches } from './FirstMatches';
import { ScanProgress } from './ScanProgress';
import { Sweep } from './Sweep';

/** A scan that has no result: running, waiting, failed or cancelled. */
export function AnalysingPage({ navigation, route }: PageProps<'Analysing'>): ReactElement {
  const { scanId } = route.params;
  const dispatch = useAppDispatch();
  const result = useScanResult(scanId);
  const { scan, items } = result;
  const now = useNow();
  const retry = useTask(retryScan);
  const { pick, dialog } = useScanPicker();

  const finished = useIsFocused() && scan?.status === 'done';
  useEffect(() => {
    if (finished) navigation.replace('ScanResult', { scanId });
  }, [finished, navigation, scanId]);

  const [dropping, setDropping] = useState(false);
  const cancel = () => {
    dispatch(cancelScan(scanId));
    navigation.goBack();
  };

  const stopped = scan?.status === 'failed' || scan?.status === 'cancelled';
  const waiting = scan?.status === 'pending';
  const limited = !!scan && meetsDailyLimit(scan, now);
  const retryable = !!scan && canRetry(scan) && !limited;
  const source = scan?.sourceType === 'camera' ? 'camera' : 'upload';
  return (
    <Page
      footer={
        (stopped || retryable) &&
        !limited && (
          <>
            {retryable && <Action label="Retry" busy={retry.busy} onPress={() => retry.run(scanId)} />}
            {stopped && (
              <Action
                kind={retryable ? 'text' : 'main'}
                label={source === 'camera' ? 'Retake photo' : 'Pick a photo'}
                onPress={() => pick(source)}
              />
            )}
          </>
        )
      }
    >
      {/* Not at the foot, where Analyse or Retry has just been tapped. */}
      <TopBar>
        {!stopped && (
          <Action kind="text" label="Cancel" onPress={waiting ? () => setDropping(true) : cancel} />
        )}
      </TopBar>
      {scan && (
        <PageBody justify="center">
          <WholePhoto scan={scan}>
            {(frame) => (
              <>
                {scan.status === 'analysing' && <Sweep height={frame.height} />}
                {!stopped && items.length > 0 && (
                  <FadeIn>
                    <BoxOverlay items={items} frame={frame} />
                  </FadeIn>
                )}
              </>
            )}
          </WholePhoto>
          <ScanProgress scan={scan} found={items.length} />
          {scan.status === 'analysing' && <FirstMatches result={result} />}
        </PageBody>
      )}
      {dialog}
      {dropping && waiting && (
        <MessageDialog
          title="Discard this scan?"
          message="It has not been sent yet, so nothing of it is kept."
          action={{ kind: 'danger', label: 'Discard', onPress: cancel }}
          closeLabel="Keep it"
          onClose={() => setDropping(false)}
        />
      )}
      <FailureDialog failure={retry.failure} onClose={retry.reset} />
    </Page>
  );
}

/** A layer over its parent that fades in when it appears. */
function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_MS })), [opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, fading]}>{children}</Animated.View>;
}

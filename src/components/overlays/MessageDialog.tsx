import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radius, space, TOUCH } from '../../utils/theme/scales';
import { Action, type ActionProps } from '../controls/Action';
import { ErrorText } from '../feedback/ErrorText';
import { Overlay, useCovered } from './Overlay';
import { useSingleTap } from '../controls/TapGuard';
import { Type } from '../layout/Type';

interface Props {
  title: string;
  message?: string;
  action?: ActionProps;
  /** Another way forward, under the main one. */
  alternative?: ActionProps;
  error?: string;
  closeLabel?: string;
  onClose: () => void;
}

export function MessageDialog({
  title,
  message,
  action,
  alternative,
  error,
  closeLabel,
  onClose,
}: Props): ReactElement | null {
  const maxHeight = useWindowDimensions().height * 0.8;
  const singleTap = useSingleTap();
  const covered = useCovered();
  // The keyboard would hide the dialog's buttons.
  useEffect(() => {
    if (!covered && Keyboard.isVisible()) Keyboard.dismiss();
  }, [covered]);
  if (covered) return null;
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!action?.busy}
        onDismiss={singleTap(onClose)}
        style={[styles.dialog, { maxHeight }]}
      >
        <View role="dialog" aria-label={title} style={styles.content}>
          {/* Only the words scroll, so that a long message does not hide the answers. */}
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <Type role="heading" variant="heading">
              {title}
            </Type>
            {message ? <Type tone="quiet">{message}</Type> : null}
          </ScrollView>
          <ErrorText message={error} />
          <View style={styles.actions}>
            {action && <Action {...action} />}
            {alternative && <Action kind="outline" {...alternative} />}
            {/* What is under way cannot be called back. The gap keeps the dialog's size. */}
            {action?.busy ? (
              <View style={styles.gap} />
            ) : (
              <Action
                kind={action ? 'text' : 'outline'}
                label={closeLabel ?? (action ? 'Cancel' : 'OK')}
                onPress={onClose}
              />
            )}
          </View>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  words: { gap: space.m },
  content: { flexShrink: 1, gap: space.m, paddingHorizontal: space.xl, paddingBottom: space.l },
  actions: { gap: space.s, marginTop: space.s },
  gap: { height: TOUCH },
});

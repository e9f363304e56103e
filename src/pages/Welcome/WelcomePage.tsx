import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/controls/Action';
import { ErrorText } from '../../components/feedback/ErrorText';
import { LegalLinks } from '../../components/account/LegalLinks';
import { Page, PageBody } from '../../components/layout/Page';
import { Type } from '../../components/layout/Type';
import { useTask } from '../../utils/store/hooks';
import { signIn } from '../../utils/store/thunks/account';
import { space } from '../../utils/theme/scales';
import { useCompact } from '../../utils/theme/useCompact';
import { AppleButton } from './AppleButton';
import { SampleLook } from './SampleLook';

export function WelcomePage(): ReactElement {
  const compact = useCompact();
  const { run, busy, failure } = useTask(signIn);
  return (
    <Page
      footer={
        <View style={styles.actions}>
          <ErrorText message={failure?.message} />
          {failure ? (
            <Action label="Try again" onPress={() => run()} />
          ) : (
            <AppleButton busy={busy} onPress={() => run()} />
          )}
          <LegalLinks />
        </View>
      }
    >
      <PageBody justify="space-between">
        <Type variant="label" centred>
          Outfit Finder
        </Type>
        <SampleLook />
        <View style={styles.group}>
          <Type role="heading" variant={compact ? 'title' : 'display'}>
            {'See the look.\nWear it for less.'}
          </Type>
          <Type tone="quiet">
            Share a post or snap an outfit, and shop lookalikes for every piece, within your budget.
          </Type>
        </View>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.m },
  actions: { gap: space.s, marginBottom: -space.s },
});

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DeleteAccountDialog } from '../../components/account/DeleteAccountDialog';
import { LegalLinks } from '../../components/account/LegalLinks';
import { Page, PageBody } from '../../components/layout/Page';
import { ConsentSwitch } from '../../components/preferences/ConsentSwitch';
import { useSaveProfile, useSavingSettings } from '../../components/preferences/useSaveProfile';
import { Row } from '../../components/controls/Row';
import { Section } from '../../components/layout/Section';
import { Type } from '../../components/layout/Type';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { signOut } from '../../utils/store/thunks/account';
import { ClearHistoryDialog } from './ClearHistoryDialog';
import { HiddenProducts } from './HiddenProducts';
import { ShoppingSettings } from './ShoppingSettings';
import { Subscription } from './Subscription';

export function ProfilePage(): ReactElement | null {
  const leaving = useTask(signOut);
  const profile = useAppSelector(selectProfile);
  const [confirming, setConfirming] = useState<'clear' | 'delete'>();
  const close = () => setConfirming(undefined);
  if (!profile) return null;
  return (
    <Page inTab>
      <PageBody>
        <Type role="heading" variant="display">
          Profile
        </Type>
        <Section title="Shopping">
          <ShoppingSettings profile={profile} />
        </Section>
        <Section title="Subscription">
          <Subscription />
        </Section>
        <Section title="Privacy and account">
          <View>
            <ConsentSetting consent={profile.consent} />
            <HiddenProducts />
            <Row title="Clear history" onPress={() => setConfirming('clear')} />
            <Row title="Sign out" busy={leaving.busy} onPress={() => leaving.run()} />
            <Row title="Delete account" tone="error" onPress={() => setConfirming('delete')} />
          </View>
          <LegalLinks />
        </Section>
      </PageBody>
      {confirming === 'clear' && <ClearHistoryDialog onClose={close} />}
      {confirming === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Page>
  );
}

function ConsentSetting({ consent }: { consent: boolean }): ReactElement {
  const save = useSaveProfile();
  const saving = useSavingSettings();
  return (
    <ConsentSwitch
      value={consent}
      busy={saving.includes('consent')}
      closing="Scanning needs this."
      onChange={(next) => save({ consent: next })}
    />
  );
}

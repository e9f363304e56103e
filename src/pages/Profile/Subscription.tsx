import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntitlementStatus } from '../../../core/entitlement';
import { Action } from '../../components/controls/Action';
import { Chevron } from '../../components/controls/Chevron';
import { useNotice } from '../../components/feedback/Notices';
import { Row } from '../../components/controls/Row';
import { Type } from '../../components/layout/Type';
import { useRestore } from '../../components/account/useRestore';
import { formatDate } from '../../utils/format/dates';
import { PLAN_LABELS } from '../../utils/format/labels';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectEntitlement, selectHasAccess } from '../../utils/store/selectors';
import { manageSubscription } from '../../utils/store/thunks/billing';
import { radius, space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';

const WORDS: Record<EntitlementStatus, { name: string; beforeDate: string }> = {
  none: { name: 'Not subscribed', beforeDate: '' },
  trial: { name: 'Free trial', beforeDate: 'Ends' },
  active: { name: 'Active', beforeDate: 'Paid until' },
  grace: { name: 'Payment problem', beforeDate: 'Update your payment method by' },
  expired: { name: 'Expired', beforeDate: 'Ended' },
};

export function Subscription(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const notify = useNotice();
  const { status, plan, expiresAt } = useAppSelector(selectEntitlement);
  const hasAccess = useAppSelector(selectHasAccess);
  const management = useTask(manageSubscription);
  const { restore, restoring } = useRestore();
  const { name, beforeDate } = WORDS[status];

  const manage = async () => {
    const result = await management.run();
    if (!result.ok) notify({ message: result.failure.message });
  };

  return (
    <View>
      <View testID="subscription" style={styles.status}>
        <View>
          <Type variant="heading" tone={status === 'grace' ? 'error' : 'ink'}>
            {name}
          </Type>
          <Type variant="small" tone="quiet">
            {[expiresAt && `${beforeDate} ${formatDate(expiresAt)}`, plan && `${PLAN_LABELS[plan].name} plan`]
              .filter(Boolean)
              .join(' · ')}
          </Type>
        </View>
        {!hasAccess && <Action label="See plans" onPress={() => navigation.navigate('Paywall')} />}
      </View>
      <Row title="Manage subscription" trailing={<Chevron />} busy={management.busy} onPress={manage} />
      <Row title="Restore purchases" busy={restoring} onPress={restore} />
    </View>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    status: {
      gap: space.m,
      marginTop: space.xs,
      padding: space.l,
      borderRadius: radius.sharp,
      backgroundColor: colours.well,
    },
  }),
);

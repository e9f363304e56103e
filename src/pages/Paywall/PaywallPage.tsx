import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Plan } from '../../../core/entitlement';
import { SCANS_PER_DAY } from '../../../core/limits';
import { Action } from '../../components/controls/Action';
import { DeleteAccountDialog } from '../../components/account/DeleteAccountDialog';
import { ErrorText } from '../../components/feedback/ErrorText';
import { IconAction } from '../../components/controls/IconAction';
import { LegalLinks } from '../../components/account/LegalLinks';
import { Loading } from '../../components/feedback/Loading';
import type { PageProps } from '../../components/navigation/routes';
import { useNotice } from '../../components/feedback/Notices';
import { Page, PageBody } from '../../components/layout/Page';
import { TextLink } from '../../components/controls/TextLink';
import { Type } from '../../components/layout/Type';
import { useRestore } from '../../components/account/useRestore';
import type { Failure } from '../../utils/api/failure';
import type { StorePlan } from '../../utils/device/types';
import { countOf, PLAN_LABELS } from '../../utils/format/labels';
import { useAppDispatch, useAppSelector, useTask } from '../../utils/store/hooks';
import { selectHasAccess, selectStage } from '../../utils/store/selectors';
import { promptClosed } from '../../utils/store/slices/app';
import { signOut } from '../../utils/store/thunks/account';
import { loadPlans, purchase } from '../../utils/store/thunks/billing';
import { space } from '../../utils/theme/scales';
import { useCompact } from '../../utils/theme/useCompact';
import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';

/** On a shorter screen the benefits would push the plans out of sight, so they follow them. */
const ROOMY_HEIGHT = 740;

function usePlans(): { plans: StorePlan[] | undefined; failure: Failure | null; reload: () => void } {
  const { run, failure } = useTask(loadPlans);
  const [plans, setPlans] = useState<StorePlan[]>();
  const reload = useCallback(() => {
    run().then((result) => result.ok && setPlans(result.value));
  }, [run]);
  useEffect(reload, [reload]);
  return { plans, failure, reload };
}

export function PaywallPage({ navigation }: PageProps<'Paywall'>): ReactElement {
  const dispatch = useAppDispatch();
  const compact = useCompact();
  const short = useWindowDimensions().height < ROOMY_HEIGHT;
  const notify = useNotice();
  const hasAccess = useAppSelector(selectHasAccess);
  const overTabs = useAppSelector(selectStage) === 'main';
  const { plans, failure, reload } = usePlans();
  const buying = useTask(purchase);
  const leaving = useTask(signOut);
  const { restore, restoring } = useRestore();
  const [plan, setPlan] = useState<Plan>('yearly');
  const [deleting, setDeleting] = useState(false);
  const storePlan = plans?.find((each) => each.plan === plan) ?? plans?.[0];

  // However access comes (a purchase, a restore, a parent's approval), it leads Home.
  const [hadAccess] = useState(hasAccess);
  const unlocked = hasAccess && !hadAccess && navigation.canGoBack();
  useEffect(() => {
    if (unlocked) navigation.popTo('Tabs', { screen: 'Home' });
  }, [unlocked, navigation]);

  useEffect(() => () => void dispatch(promptClosed('paywall')), [dispatch]);

  const buy = async (chosen: Plan) => {
    const result = await buying.run(chosen);
    if (!result.ok || result.value !== 'pending') return;
    notify({ message: 'Your purchase is waiting for approval' });
    // Approval can take days, and the camera should not open then.
    dispatch(promptClosed('paywall'));
  };

  return (
    <Page
      footer={
        <>
          <ErrorText message={(failure ?? buying.failure)?.message} />
          {failure && <Action label="Retry" onPress={reload} />}
          {storePlan && (
            <Type
              variant="small"
              centred
              style={styles.price}
            >{`${storePlan.trial ? `Free for ${countOf(storePlan.trial.count, storePlan.trial.unit)}, then ` : ''}${storePlan.price} a ${PLAN_LABELS[storePlan.plan].period}`}</Type>
          )}
          {storePlan && (
            <Action
              label={storePlan.trial ? 'Start trial' : 'Subscribe'}
              busy={buying.busy}
              onPress={() => buy(storePlan.plan)}
            />
          )}
          <View style={styles.links}>
            <Action kind="text" label="Restore" busy={restoring} onPress={restore} />
            {overTabs && !hasAccess && (
              <Action
                kind="text"
                label="View saved items"
                onPress={() => navigation.popTo('Tabs', { screen: 'Saved' })}
              />
            )}
          </View>
        </>
      }
    >
      {hasAccess && overTabs && (
        <View style={styles.close}>
          <IconAction icon="close" label="Close" onPress={() => navigation.goBack()} />
        </View>
      )}
      <PageBody justify="space-between">
        <Type role="heading" variant={compact ? 'title' : 'display'}>
          {overTabs && !hadAccess ? 'Pick up where\nyou left off.' : 'Every look,\nin your budget.'}
        </Type>
        {!short && <Benefits brief={compact} />}
        {!plans && !failure && <Loading label="Loading the plans" />}
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {plans?.map((each) => (
            <PlanCard
              key={each.plan}
              storePlan={each}
              chosen={each === storePlan}
              onPress={() => setPlan(each.plan)}
            />
          ))}
        </View>
        {short && <Benefits brief={compact} />}
        <View style={styles.terms}>
          <Type variant="fine" tone="quiet" centred>
            Up to {SCANS_PER_DAY} scans a day. Renews automatically until you cancel in your store account, at
            least 24 hours before a period ends.
          </Type>
          <LegalLinks>
            <>
              <TextLink label={leaving.busy ? 'Signing out…' : 'Sign out'} onPress={() => leaving.run()} />
              <TextLink label="Delete account" onPress={() => setDeleting(true)} />
            </>
          </LegalLinks>
        </View>
      </PageBody>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  close: { alignItems: 'flex-end', paddingHorizontal: space.s },

  plans: { gap: space.m },
  terms: { marginVertical: -space.m },
  price: { marginBottom: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

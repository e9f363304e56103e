import { useState, type ReactElement } from 'react';
import type { Profile } from '../../../core/api/account';
import { Action } from '../../components/Action';
import { ErrorText } from '../../components/ErrorText';
import { Intro } from '../../components/Intro';
import { Overlay } from '../../components/Overlay';
import { Page, PageBody } from '../../components/Page';
import { BudgetFields } from '../../components/preferences/BudgetFields';
import { CategoryChips } from '../../components/preferences/CategoryChips';
import { CONSENT_TERMS, ConsentSwitch } from '../../components/preferences/ConsentSwitch';
import { CurrencySheet } from '../../components/preferences/CurrencySheet';
import { StyleList } from '../../components/preferences/StyleList';
import { useBudgetForm } from '../../components/preferences/useBudgetForm';
import { ValueRow } from '../../components/preferences/ValueRow';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { DEPARTMENT_LABELS } from '../../utils/format/labels';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { updateProfile } from '../../utils/store/thunks/account';

export function OnboardingPage(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  return profile && <OnboardingForm profile={profile} />;
}

function OnboardingForm({ profile }: { profile: Profile }): ReactElement {
  const update = useTask(updateProfile);
  const [choices, setChoices] = useState(profile);
  const [choosingCurrency, setChoosingCurrency] = useState(false);
  const { style, currency, department, preferredCategories, consent } = choices;
  const budget = useBudgetForm(profile, currency);
  const choose = (change: Partial<Profile>) => setChoices({ ...choices, ...change });

  const save = () => {
    const amounts = budget.validate();
    if (amounts)
      update.run({ ...amounts, style, currency, department, preferredCategories, consent, onboarded: true });
  };
  // The fields may have scrolled out of sight.
  const problem = Object.keys(budget.errors).length > 0 ? 'Check your budget above' : update.failure?.message;

  return (
    <Page
      footer={
        <>
          <ErrorText message={problem} />
          <Action label="Save and continue" busy={update.busy} onPress={save} />
        </>
      }
    >
      <PageBody>
        <Intro title="How do you shop?" detail="Your answers shape every result. Change them any time." />
        <Section title="Shopping style">
          <StyleList value={style} onChange={(next) => choose({ style: next })} />
        </Section>
        <Section title="Budget per item">
          <ValueRow title="Currency" value={currency} onPress={() => setChoosingCurrency(true)} />
          <BudgetFields form={budget} />
        </Section>
        <Section title="Your photos">
          <ConsentSwitch
            value={consent}
            detail={CONSENT_TERMS}
            onChange={(next) => choose({ consent: next })}
          />
        </Section>
        <Section title="Department">
          <Segments
            labels={DEPARTMENT_LABELS}
            value={department}
            onChange={(next) => choose({ department: next })}
          />
        </Section>
        <Section title="Show first (optional)">
          <CategoryChips
            value={preferredCategories}
            onChange={(next) => choose({ preferredCategories: next })}
          />
        </Section>
      </PageBody>
      {choosingCurrency && (
        <Overlay>
          <CurrencySheet
            value={currency}
            onChange={(next) => choose({ currency: next })}
            onClose={() => setChoosingCurrency(false)}
          />
        </Overlay>
      )}
    </Page>
  );
}

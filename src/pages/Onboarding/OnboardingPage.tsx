import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Profile } from '../../../core/api/account';
import { countryName, currenciesOf } from '../../../core/countries';
import type { Department } from '../../../core/taxonomy';
import { Action } from '../../components/controls/Action';
import { ErrorText } from '../../components/feedback/ErrorText';
import { Intro } from '../../components/layout/Intro';
import { Overlay } from '../../components/overlays/Overlay';
import { Page, PageBody } from '../../components/layout/Page';
import { BudgetFields } from '../../components/preferences/BudgetFields';
import { CategoryChips } from '../../components/preferences/CategoryChips';
import { ConsentSwitch } from '../../components/preferences/ConsentSwitch';
import { CountrySearchSheet } from '../../components/preferences/CountrySheet';
import { CurrencySheet } from '../../components/preferences/CurrencySheet';
import { DepartmentList } from '../../components/preferences/DepartmentList';
import { StyleList } from '../../components/preferences/StyleList';
import { useBudgetForm } from '../../components/preferences/useBudgetForm';
import { ValueRow } from '../../components/preferences/ValueRow';
import { Section } from '../../components/layout/Section';
import { phoneCountry } from '../../utils/device/region';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectCurrencies, selectProfile } from '../../utils/store/selectors';
import { updateProfile } from '../../utils/store/thunks/account';

export function OnboardingPage(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  return profile && <OnboardingForm profile={profile} />;
}

type Choices = Omit<Profile, 'department'> & { department?: Department };

/** The country, and its currency if the server has a rate for that. */
function livingIn(country: string | null, currencies: readonly string[]): Partial<Choices> {
  const currency = currenciesOf(country ?? '').find((code) => currencies.includes(code));
  return { country, ...(currency && { currency }) };
}

function OnboardingForm({ profile }: { profile: Profile }): ReactElement {
  const update = useTask(updateProfile);
  const currencies = useAppSelector(selectCurrencies);
  // The department decides what every result shows, so the shopper has to choose it.
  const [choices, setChoices] = useState<Choices>(() => ({
    ...profile,
    ...livingIn(phoneCountry(), currencies),
    department: undefined,
  }));
  const [triedToSave, setTriedToSave] = useState(false);
  const [sheet, setSheet] = useState<'country' | 'currency'>();
  const { department, style, country, currency, preferredCategories, consent } = choices;
  const budget = useBudgetForm(profile, currency);
  const choose = (change: Partial<Choices>) => setChoices({ ...choices, ...change });
  const closeSheet = () => setSheet(undefined);

  const save = () => {
    setTriedToSave(true);
    const amounts = budget.validate();
    if (!amounts || !department) return;
    update.run({
      ...amounts,
      department,
      style,
      country,
      currency,
      preferredCategories,
      consent,
      onboarded: true,
    });
  };
  /** The fields may have scrolled out of sight. */
  function problem(): string | undefined {
    if (triedToSave && !department) return 'Choose a department above';
    return Object.keys(budget.errors).length > 0 ? 'Check your budget above' : update.failure?.message;
  }

  return (
    <Page
      footer={
        <>
          <ErrorText message={problem()} />
          <Action label="Save and continue" busy={update.busy} onPress={save} />
        </>
      }
    >
      <PageBody>
        <Intro title="How do you shop?" detail="Your answers shape every result. Change them any time." />
        <Section title="Department">
          <DepartmentList value={department} onChange={(next) => choose({ department: next })} />
        </Section>
        <Section title="Shopping style">
          <StyleList value={style} onChange={(next) => choose({ style: next })} />
        </Section>
        <Section title="Where you shop">
          <View>
            <ValueRow
              title="Deliver to"
              value={country ? countryName(country) : 'Anywhere'}
              onPress={() => setSheet('country')}
            />
            <ValueRow title="Currency" value={currency} onPress={() => setSheet('currency')} />
          </View>
        </Section>
        <Section title="Budget per item">
          <BudgetFields form={budget} />
        </Section>
        <Section title="Your photos">
          <ConsentSwitch value={consent} onChange={(next) => choose({ consent: next })} />
        </Section>
        <Section title="Show first (optional)">
          <CategoryChips
            value={preferredCategories}
            onChange={(next) => choose({ preferredCategories: next })}
          />
        </Section>
      </PageBody>
      {sheet === 'country' && (
        <Overlay>
          <CountrySearchSheet
            value={country}
            onChange={(next) => choose(livingIn(next, currencies))}
            onClose={closeSheet}
          />
        </Overlay>
      )}
      {sheet === 'currency' && (
        <Overlay>
          <CurrencySheet
            value={currency}
            onChange={(next) => choose({ currency: next })}
            onClose={closeSheet}
          />
        </Overlay>
      )}
    </Page>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Profile, ProfileChange } from '../../../core/api/account';
import { countryName } from '../../../core/countries';
import { SIZED_CATEGORIES, sizeLabel } from '../../../core/sizes';
import { DEPARTMENTS } from '../../../core/taxonomy';
import { Overlay } from '../../components/Overlay';
import { BudgetFields } from '../../components/preferences/BudgetFields';
import { CountrySheet } from '../../components/preferences/CountrySheet';
import { CurrencySheet } from '../../components/preferences/CurrencySheet';
import { ProfileFormSheet } from '../../components/preferences/ProfileFormSheet';
import { SizesSheet } from '../../components/preferences/SizesSheet';
import { StyleList } from '../../components/preferences/StyleList';
import { useBudgetForm } from '../../components/preferences/useBudgetForm';
import { useSaveProfile } from '../../components/preferences/useSaveProfile';
import { ValueRow } from '../../components/preferences/ValueRow';
import { RadioList } from '../../components/RadioList';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { CATEGORY_LABELS, DEPARTMENT_LABELS, STYLE_LABELS } from '../../utils/format/labels';
import { formatBudget } from '../../utils/format/money';
import { CategoriesSheet } from './CategoriesSheet';

export function ShoppingSettings({ profile }: { profile: Profile }): ReactElement {
  const { style, budgetMin: min, budgetMax: max, currency, department, preferredCategories } = profile;
  const { sizes = {}, country, newOnly } = profile;
  const save = useSaveProfile();
  const [editing, setEditing] = useState<string>();
  const close = () => setEditing(undefined);
  const choose = (change: ProfileChange) => {
    close();
    save(change);
  };

  const settings = [
    {
      title: 'Style',
      value: STYLE_LABELS[style].name,
      sheet: (
        <Sheet title="Shopping style" onClose={close}>
          <StyleList value={style} onChange={(next) => choose({ style: next })} />
        </Sheet>
      ),
    },
    {
      title: 'Budget',
      value: formatBudget({ min, max, currency }),
      sheet: <BudgetSheet profile={profile} onClose={close} />,
    },
    {
      title: 'Currency',
      value: currency,
      sheet: <CurrencySheet value={currency} onChange={(next) => save({ currency: next })} onClose={close} />,
    },
    {
      title: 'Sizes',
      value:
        SIZED_CATEGORIES.flatMap((category) => sizes[category] ?? [])
          .map(sizeLabel)
          .join(', ') || 'Any',
      sheet: <SizesSheet onClose={close} />,
    },
    {
      title: 'Deliver to',
      value: country ? countryName(country) : 'Anywhere',
      sheet: <CountrySheet onClose={close} />,
    },
    {
      title: 'Department',
      value: DEPARTMENT_LABELS[department],
      sheet: (
        <Sheet title="Department" onClose={close}>
          <RadioList
            label="Department"
            options={DEPARTMENTS}
            describe={(option) => ({ name: DEPARTMENT_LABELS[option] })}
            value={department}
            onChange={(next) => choose({ department: next })}
          />
        </Sheet>
      ),
    },
    {
      title: 'Show first',
      value: preferredCategories.map((category) => CATEGORY_LABELS[category]).join(', ') || 'Any',
      sheet: <CategoriesSheet saved={preferredCategories} onClose={close} />,
    },
  ];

  const sheet = settings.find(({ title }) => title === editing)?.sheet;
  return (
    <View>
      {settings.map(({ title, value }) => (
        <ValueRow key={title} title={title} value={value} onPress={() => setEditing(title)} />
      ))}
      <SwitchRow title="Show second-hand" value={!newOnly} onChange={(show) => save({ newOnly: !show })} />
      {sheet && <Overlay>{sheet}</Overlay>}
    </View>
  );
}

function BudgetSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const form = useBudgetForm(profile);
  return (
    <ProfileFormSheet title="Budget per item" unsaved={form.typed} read={form.validate} onClose={onClose}>
      <BudgetFields form={form} />
    </ProfileFormSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Profile, ProfileChange } from '../../../core/api/account';
import { countryName } from '../../../core/countries';
import { SIZED_CATEGORIES, sizeLabel } from '../../../core/sizes';
import { Overlay } from '../../components/overlays/Overlay';
import { BudgetFields } from '../../components/preferences/BudgetFields';
import { CountrySheet } from '../../components/preferences/CountrySheet';
import { CurrencySheet } from '../../components/preferences/CurrencySheet';
import { DepartmentList } from '../../components/preferences/DepartmentList';
import { ProfileFormSheet } from '../../components/preferences/ProfileFormSheet';
import { SizesSheet } from '../../components/preferences/SizesSheet';
import { StyleList } from '../../components/preferences/StyleList';
import { useBudgetForm } from '../../components/preferences/useBudgetForm';
import { useSaveProfile, useSavingSettings } from '../../components/preferences/useSaveProfile';
import { ValueRow } from '../../components/preferences/ValueRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { CATEGORY_LABELS, DEPARTMENT_LABELS, STYLE_LABELS } from '../../utils/format/labels';
import { formatBudget } from '../../utils/format/money';
import { CategoriesSheet } from './CategoriesSheet';

export function ShoppingSettings({ profile }: { profile: Profile }): ReactElement {
  const { style, budgetMin: min, budgetMax: max, currency, department, preferredCategories } = profile;
  const { sizes = {}, country, newOnly, knownSizeOnly } = profile;
  const mySizes = SIZED_CATEGORIES.flatMap((category) => sizes[category] ?? []);
  const save = useSaveProfile();
  const saving = useSavingSettings();
  const [editing, setEditing] = useState<string>();
  const close = () => setEditing(undefined);
  const choose = (change: ProfileChange) => {
    close();
    save(change);
  };

  const settings = [
    {
      title: 'Style',
      busy: saving.includes('style'),
      value: STYLE_LABELS[style].name,
      sheet: (
        <Sheet title="Shopping style" onClose={close}>
          <StyleList value={style} onChange={(next) => choose({ style: next })} />
        </Sheet>
      ),
    },
    {
      title: 'Budget',
      busy: saving.includes('budgetMax'),
      value: formatBudget({ min, max, currency }),
      sheet: <BudgetSheet profile={profile} onClose={close} />,
    },
    {
      title: 'Currency',
      busy: saving.includes('currency'),
      value: currency,
      sheet: <CurrencySheet value={currency} onChange={(next) => save({ currency: next })} onClose={close} />,
    },
    {
      title: 'Sizes',
      busy: saving.includes('sizes'),
      value: mySizes.map(sizeLabel).join(', ') || 'Any',
      sheet: <SizesSheet onClose={close} />,
    },
    {
      title: 'Deliver to',
      busy: saving.includes('country'),
      value: country ? countryName(country) : 'Anywhere',
      sheet: <CountrySheet onClose={close} />,
    },
    {
      title: 'Department',
      busy: saving.includes('department'),
      value: DEPARTMENT_LABELS[department],
      sheet: (
        <Sheet title="Department" onClose={close}>
          <DepartmentList value={department} onChange={(next) => choose({ department: next })} />
        </Sheet>
      ),
    },
    {
      title: 'Show first',
      busy: saving.includes('preferredCategories'),
      value: preferredCategories.map((category) => CATEGORY_LABELS[category]).join(', ') || 'Any',
      sheet: <CategoriesSheet saved={preferredCategories} onClose={close} />,
    },
  ];

  const sheet = settings.find(({ title }) => title === editing)?.sheet;
  return (
    <View>
      {settings.map(({ title, value, busy }) => (
        <ValueRow key={title} title={title} value={value} busy={busy} onPress={() => setEditing(title)} />
      ))}
      <SwitchRow
        title="Show second-hand"
        value={!newOnly}
        busy={saving.includes('newOnly')}
        onChange={(show) => save({ newOnly: !show })}
      />
      {(knownSizeOnly || mySizes.length > 0) && (
        <SwitchRow
          title="Show “Check size”"
          value={!knownSizeOnly}
          busy={saving.includes('knownSizeOnly')}
          onChange={(show) => save({ knownSizeOnly: !show })}
        />
      )}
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

import type { ReactElement } from 'react';
import type { Profile } from '../../../core/api/account';
import { BudgetFields } from '../../components/preferences/BudgetFields';
import { useBudgetForm } from '../../components/preferences/useBudgetForm';
import { ProfileFormSheet } from './ProfileFormSheet';

export function BudgetSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const form = useBudgetForm(profile);
  return (
    <ProfileFormSheet title="Budget per item" unsaved={form.typed} read={form.validate} onClose={onClose}>
      <BudgetFields form={form} />
    </ProfileFormSheet>
  );
}

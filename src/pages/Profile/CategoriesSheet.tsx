import { useState, type ReactElement } from 'react';
import type { Category } from '../../../core/taxonomy';
import { CategoryChips } from '../../components/preferences/CategoryChips';
import { ProfileFormSheet } from '../../components/preferences/ProfileFormSheet';
import { Type } from '../../components/layout/Type';

export function CategoriesSheet({
  saved,
  onClose,
}: {
  saved: Category[];
  onClose: () => void;
}): ReactElement {
  const [preferredCategories, setCategories] = useState(saved);
  return (
    <ProfileFormSheet title="Show first" read={() => ({ preferredCategories })} onClose={onClose}>
      <Type variant="small" tone="quiet">
        These lead the list of a scan's items. Nothing is hidden.
      </Type>
      <CategoryChips value={preferredCategories} onChange={setCategories} />
    </ProfileFormSheet>
  );
}

import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors';

interface CategoryFieldProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Pressing the selected category clears it. */
export function CategoryField({ categoryId, onChange }: CategoryFieldProps): ReactNode {
  const { t, formatLabel } = useLocalizer();
  const categories = useAppSelector(selectCategories);
  if (categories.length === 0) return null;
  return (
    <Field label={t('foodEditor.category')} isOptional>
      <ChipRow>
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={formatLabel(category)}
            isSelected={category.id === categoryId}
            onPress={() => onChange(category.id === categoryId ? null : category.id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

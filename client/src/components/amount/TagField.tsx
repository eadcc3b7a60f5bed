import type { ReactNode } from 'react';

import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectTags } from '../../store/selectors';
import { Chip, ChipRow } from '../Chip';
import { Field } from '../form/Field';

interface TagFieldProps {
  tagId: string | null;
  onChange: (tagId: string | null) => void;
}

export function TagField({ tagId, onChange }: TagFieldProps): ReactNode {
  const { t, formatLabel } = useLocalizer();
  const tags = useAppSelector(selectTags);
  return (
    <Field label={t('amount.meal')}>
      <ChipRow>
        {tags.map((tag) => (
          <Chip key={tag.id} label={formatLabel(tag)} isSelected={tag.id === tagId} onPress={() => onChange(tag.id)} />
        ))}
        <Chip label={t('meals.untagged')} isSelected={tagId === null} onPress={() => onChange(null)} />
      </ChipRow>
    </Field>
  );
}

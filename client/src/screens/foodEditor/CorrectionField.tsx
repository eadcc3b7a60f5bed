import { useMemo, type ReactNode } from 'react';

import { Field } from '../../components/form/Field';
import { OptionCards, type Option } from '../../components/OptionCards';
import { listCorrectableRecords, type CorrectionExtent } from '../../domain/propagation';
import type { Food } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectDays, selectToday } from '../../store/selectors';

interface CorrectionFieldProps {
  food: Food;
  value: CorrectionExtent;
  onChange: (extent: CorrectionExtent) => void;
}

/** Asks which recorded days take a food's changed calories. It shows nothing if no day has the old value. */
export function CorrectionField({ food, value, onChange }: CorrectionFieldProps): ReactNode {
  const { t, formatKcal } = useLocalizer();
  const days = useAppSelector(selectDays);
  const today = useAppSelector(selectToday);
  const dates = useMemo(
    () => new Set(listCorrectableRecords(days, food, today).map((record) => record.date)),
    [days, food, today],
  );
  if (dates.size === 0) return null;

  const options: Option<CorrectionExtent>[] = [
    { value: 'none', label: t('energy.correctionNone'), description: t('energy.correctionNoneHint') },
  ];
  if (dates.has(today)) options.push({ value: 'today', label: t('energy.correctionToday') });
  if (dates.size > 1 || !dates.has(today)) {
    options.push({
      value: 'allDays',
      label: t('energy.correctionAll', { count: dates.size }),
      description: t('energy.correctionAllHint', { kcal: formatKcal(food.kcalPer100g) }),
    });
  }

  return (
    <Field label={t('energy.correctionTitle')}>
      <OptionCards label={t('energy.correctionTitle')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

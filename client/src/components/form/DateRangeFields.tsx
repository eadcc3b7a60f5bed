import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../domain/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { DateField } from './DateField';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** A range that ends today at the latest. Moving one end past the other moves both, so it is never reversed. */
export function DateRangeFields({ range: { firstDate, lastDate }, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  return (
    <>
      <DateField
        label={t('common.firstDay')}
        value={firstDate}
        maximumDate={today}
        onChange={(date) => onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate })}
      />
      <DateField
        label={t('common.lastDay')}
        value={lastDate}
        maximumDate={today}
        onChange={(date) => onChange({ firstDate: date < firstDate ? date : firstDate, lastDate: date })}
      />
    </>
  );
}

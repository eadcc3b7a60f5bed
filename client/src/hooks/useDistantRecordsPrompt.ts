import { max } from 'd3-array';

import { listDistantRecords } from '../domain/futureRecords';
import { useLocalizer } from '../i18n/LocaleProvider';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectDays, selectToday } from '../store/selectors';

/**
 * Returns a function that resolves to `ChangeScope.includesDistantRecords` for a change to these cats,
 * or to null when the owner cancels. It asks only if such records exist.
 */
export function useDistantRecordsPrompt(): (catIds: string[]) => Promise<boolean | null> {
  const { t, formatDate } = useLocalizer();
  const { dialogs } = useServices();
  const days = useAppSelector(selectDays);
  const today = useAppSelector(selectToday);

  return async (catIds) => {
    const distantRecords = catIds.flatMap((catId) => listDistantRecords(days, catId, today));
    const lastDate = max(distantRecords, (record) => record.date);
    if (lastDate === undefined) return false;
    return dialogs.showDialog({
      title: t('prompts.distantTitle'),
      message: t('prompts.distantMessage', {
        today: formatDate(today, 'long'),
        lastDate: formatDate(lastDate, 'long'),
      }),
      cancelLabel: t('common.cancel'),
      options: [
        { label: t('prompts.distantUpdate'), value: true, isDestructive: true },
        { label: t('prompts.distantKeep'), value: false },
      ],
    });
  };
}

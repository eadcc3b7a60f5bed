import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { Notice, type NoticeProps } from '../../components/Notice';
import type { DateRange } from '../../domain/dates';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectFoods, selectPlanEntries, selectTags, selectToday } from '../../store/selectors';
import { createReport } from './document/createReport';
import type { ReportData } from './document/reportData';

/** The button with its progress, and above it the outcome of the last attempt until the range changes. */
export function ShareReportButton({ cat, range, records }: Pick<ReportData, 'cat' | 'range' | 'records'>): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { documents } = useServices();
  const today = useAppSelector(selectToday);
  const planEntries = useAppSelector((state) => selectPlanEntries(state, cat.id));
  const foods = useAppSelector(selectFoods);
  const tags = useAppSelector(selectTags);
  const [outcome, setOutcome] = useState<{ range: DateRange; notice: NoticeProps } | null>(null);

  function showOutcome(notice: NoticeProps): void {
    setOutcome({ range, notice });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }

  const [shareReport, isSharing] = useExclusiveAction(async () => {
    setOutcome(null);
    try {
      await documents.sharePdf(createReport({ cat, today, range, records, planEntries, foods, tags }, localizer));
      showOutcome({ icon: 'checkmark-circle-outline', message: t('vetReport.created') });
    } catch {
      showOutcome({ icon: 'alert-circle-outline', tone: 'error', message: t('vetReport.failed') });
    }
  });

  return (
    <>
      {outcome?.range === range && <Notice {...outcome.notice} />}
      <Button
        label={t(isSharing ? 'vetReport.creating' : 'vetReport.share')}
        icon="share-outline"
        isBusy={isSharing}
        onPress={shareReport}
      />
    </>
  );
}

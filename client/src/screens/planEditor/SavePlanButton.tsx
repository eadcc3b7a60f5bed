import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { isPausedOn } from '../../domain/pauses';
import type { Cat, DayRecord, Portion } from '../../domain/schemas';
import { useDistantRecordsPrompt } from '../../hooks/useDistantRecordsPrompt';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { resetDayToPlan, savePlan } from '../../store/thunks/plans';

interface SavePlanButtonProps {
  cat: Cat;
  portions: Portion[];
  hasChanges: boolean;
}

export function SavePlanButton({ cat, portions, hasChanges }: SavePlanButtonProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const promptForDistantRecords = useDistantRecordsPrompt();
  const exitEditor = useEditorExit(hasChanges);

  async function offerToReplace({ date }: DayRecord): Promise<void> {
    const isAccepted = await dialogs.showDialog({
      title: t('plan.saved'),
      message: t('plan.todayKeptMessage'),
      cancelLabel: t('plan.keepToday'),
      options: [{ label: t('plan.applyToToday'), value: true }],
    });
    if (isAccepted) dispatch(resetDayToPlan({ cat, date }));
  }

  const [saveAndExit] = useSaveAction(async () => {
    if (hasChanges) {
      const includesDistantRecords = await promptForDistantRecords([cat.id]);
      if (includesDistantRecords === null) return;
      const todayRecord = dispatch(savePlan(cat, portions, includesDistantRecords));
      if (todayRecord.edited && !isPausedOn(cat, todayRecord.date)) await offerToReplace(todayRecord);
      else showToast(t('plan.saved'));
    }
    exitEditor();
  });

  return <Button label={t('plan.save')} onPress={saveAndExit} />;
}

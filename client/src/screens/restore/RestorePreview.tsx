import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { BackupContents } from './BackupContents';
import { MissedDaysField, type MissedDaysChoice } from './MissedDaysField';
import { RestoreLayout } from './RestoreLayout';
import { RestoreProgress } from './RestoreProgress';
import type { PickedBackup } from './useBackupPicker';
import { useRestore } from './useRestore';

interface RestorePreviewProps extends PickedBackup {
  hasExistingData: boolean;
  onPickAnother: () => void;
}

export function RestorePreview(props: RestorePreviewProps): ReactNode {
  const { backup, missedRecords, hasExistingData, onPickAnother } = props;
  const { t } = useTranslation();
  const [choice, setChoice] = useState<MissedDaysChoice>('fillFromPlan');
  const untrackedRecords = choice === 'markUntracked' ? missedRecords : [];
  const [status, startRestore] = useRestore({ backup, untrackedRecords, hasExistingData });
  const missedDayCount = new Set(missedRecords.map((record) => record.date)).size;

  if (status === 'restoring') return <RestoreProgress title={t('restore.restoring')} />;
  return (
    <RestoreLayout footer={<Button label={t('restore.submit')} onPress={startRestore} />}>
      {status === 'failed' && <Notice tone="error" icon="alert-circle-outline" message={t('restore.failed')} />}
      <BackupContents backup={backup} />
      {missedDayCount > 0 && <MissedDaysField dayCount={missedDayCount} value={choice} onChange={setChoice} />}
      <Button label={t('restore.chooseAnotherFile')} variant="text" onPress={onPickAnother} />
    </RestoreLayout>
  );
}

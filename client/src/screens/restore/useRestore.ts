import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { showToast } from '../../components/toast';
import type { DayRecord } from '../../domain/schemas';
import { addUntrackedRecords } from '../../domain/untrackedFill';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { waitForRender } from '../../hooks/waitForRender';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import type { Backup } from '../../store/backup/backupFile';
import { restoreBackup } from '../../store/backup/restoreBackup';
import { useStorageControls } from '../../store/StorageControlsContext';

type RestoreStatus = 'idle' | 'restoring' | 'failed';

interface RestoreOptions {
  backup: Backup;
  untrackedRecords: DayRecord[];
  hasExistingData: boolean;
}

export function useRestore(options: RestoreOptions): [status: RestoreStatus, startRestore: () => Promise<void>] {
  const { backup, untrackedRecords, hasExistingData } = options;
  const { t, formatDate } = useLocalizer();
  const { imageFiles } = useServices();
  const confirmAction = useConfirmation();
  const { replaceData } = useStorageControls();
  const [status, setStatus] = useState<RestoreStatus>('idle');

  // Anything entered on another screen during the restore would be lost when it completes.
  usePreventRemove(status === 'restoring', () => undefined);

  function confirmReplacement(): Promise<boolean> {
    return confirmAction({
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage', { date: formatDate(backup.createdDate, 'long') }),
      confirmLabel: t('restore.confirm'),
    });
  }

  const [startRestore] = useExclusiveAction(async () => {
    if (hasExistingData && !(await confirmReplacement())) return;
    setStatus('restoring');
    await waitForRender();
    const data = addUntrackedRecords(backup.data, untrackedRecords);
    await restoreBackup({ ...backup, data }, imageFiles, replaceData).then(
      () => showToast(t('restore.done')),
      () => setStatus('failed'),
    );
  });

  return [status, startRestore];
}

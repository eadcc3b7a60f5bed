import { useTranslation } from 'react-i18next';

import { showFailureToast, showToast } from '../../components/toast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { waitForRender } from '../../hooks/waitForRender';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../store/backup/backupFile';
import { shareBackup } from '../../store/backup/createBackup';
import { useAppDispatch } from '../../store/hooks';

export function useBackup(): [createBackup: () => Promise<void>, isCreating: boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function describeFailure(error: unknown): string {
    if (!(error instanceof BackupError)) return t('backup.failed');
    if (error.problem === 'tooLarge') return t('backup.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    return t('backup.invalid');
  }

  return useExclusiveAction(async () => {
    await waitForRender();
    await dispatch(shareBackup()).then(
      () => showToast(t('backup.created')),
      (error: unknown) => showFailureToast(describeFailure(error)),
    );
  });
}

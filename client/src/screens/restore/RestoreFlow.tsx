import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { MAX_BACKUP_MEGABYTES } from '../../store/backup/backupFile';
import { RestoreLayout } from './RestoreLayout';
import { RestorePreview } from './RestorePreview';
import { RestoreProgress } from './RestoreProgress';
import { useBackupPicker } from './useBackupPicker';

/** Uses no store, so that the recovery screen can open it. With `hasExistingData` it asks before replacing. */
export function RestoreFlow({ hasExistingData }: { hasExistingData: boolean }): ReactNode {
  const { t } = useTranslation();
  const [state, pickBackup] = useBackupPicker();

  switch (state.status) {
    case 'idle':
      return (
        <RestoreLayout>
          <EmptyState
            icon="folder-open-outline"
            title={t('restore.startTitle')}
            message={t('restore.startMessage')}
            action={{ label: t('restore.chooseFile'), onPress: pickBackup }}
          />
        </RestoreLayout>
      );
    case 'reading':
      return <RestoreProgress title={t('restore.checking')} />;
    case 'refused':
      return (
        <RestoreLayout>
          <EmptyState
            icon="alert-circle-outline"
            title={t(`restore.problems.${state.problem}.title`)}
            message={t(`restore.problems.${state.problem}.message`, { megabytes: MAX_BACKUP_MEGABYTES })}
            action={{ label: t('restore.chooseAnotherFile'), onPress: pickBackup }}
          />
          <Notice icon="shield-checkmark-outline" message={t('restore.nothingChanged')} />
        </RestoreLayout>
      );
    case 'valid':
      return <RestorePreview {...state} hasExistingData={hasExistingData} onPickAnother={pickBackup} />;
  }
}

import { useTranslation } from 'react-i18next';

import { showFailureToast } from '../../components/toast';
import { toDateKey } from '../../domain/dates';
import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../services/ServicesContext';
import { UnreadablePartsError } from '../../store/persistence/errors';
import { recoverReadableData } from '../../store/persistence/partialRecovery';
import { useStorageControls } from '../../store/StorageControlsContext';

interface RecoveryActions {
  retryRead: () => Promise<void>;
  continueWithRest: () => Promise<void>;
  startOver: () => Promise<void>;
  /** No other action may start meanwhile: opening the store removes a generation that is still being written. */
  isBusy: boolean;
}

export function useRecoveryActions(error: unknown): RecoveryActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const confirmAction = useConfirmation();
  const { reopenStore, replaceData } = useStorageControls();

  function reportWriteFailure(): void {
    showFailureToast(t('recovery.writeFailed'));
  }

  const [retryRead, isRetrying] = useExclusiveAction(async () => {
    if (!(await reopenStore())) showFailureToast(t('recovery.stillUnreadable'));
  });

  const [continueWithRest, isContinuing] = useExclusiveAction(async () => {
    if (!(error instanceof UnreadablePartsError)) return;
    await recoverReadableData(error, toDateKey(clock.getNow())).then(replaceData).catch(reportWriteFailure);
  });

  const [deleteAllData, isDeleting] = useExclusiveAction(() =>
    replaceData(INITIAL_OWNER_DATA).catch(reportWriteFailure),
  );

  async function startOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recovery.startOverTitle'),
      message: t('recovery.startOverMessage'),
      confirmLabel: t('recovery.startOverConfirm'),
    });
    if (isConfirmed) await deleteAllData();
  }

  return { retryRead, continueWithRest, startOver, isBusy: isRetrying || isContinuing || isDeleting };
}

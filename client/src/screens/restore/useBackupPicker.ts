import { useState } from 'react';

import { toDateKey } from '../../domain/dates';
import type { DayRecord } from '../../domain/schemas';
import { listMissedRecords } from '../../domain/untrackedFill';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../services/ServicesContext';
import { getBackupProblem, readBackup, type Backup, type BackupProblem } from '../../store/backup/backupFile';

export interface PickedBackup {
  backup: Backup;
  /** The records for the days between the backup and today. */
  missedRecords: DayRecord[];
}

type PickerState =
  | { status: 'idle' }
  | { status: 'reading' }
  | { status: 'refused'; problem: BackupProblem }
  | ({ status: 'valid' } & PickedBackup);

/** Picks and validates a backup file without changing any data. Cancelling the picker keeps the state. */
export function useBackupPicker(): [state: PickerState, pickBackup: () => Promise<void>] {
  const { clock, documents } = useServices();
  const [state, setState] = useState<PickerState>({ status: 'idle' });

  const [pickBackup] = useExclusiveAction(async () => {
    try {
      const file = await documents.pickFile();
      if (!file) return;
      setState({ status: 'reading' });
      const backup = await readBackup(file);
      setState({ status: 'valid', backup, missedRecords: listMissedRecords(backup.data, toDateKey(clock.getNow())) });
    } catch (error) {
      setState({ status: 'refused', problem: getBackupProblem(error) });
    }
  });

  return [state, pickBackup];
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { useBackup } from '../dataStorage/useBackup';
import { useCsvExport } from '../dataStorage/useCsvExport';

export function DataSection(): ReactNode {
  const { t, formatDate } = useLocalizer();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { lastBackupDate } = useAppSelector(selectSettings);
  const [createBackup, isCreating] = useBackup();
  const [exportCsv, isExporting] = useCsvExport();
  const spinner = <ActivityIndicator color={colors.primary} />;
  const backupStatus = lastBackupDate
    ? t('backup.lastCreated', { date: formatDate(lastBackupDate, 'medium') })
    : t('backup.never');

  return (
    <ListSection title={t('backup.section')}>
      <ListRow
        leading={<IconDisc icon="archive-outline" />}
        title={t('backup.create')}
        subtitle={isCreating ? t('backup.creating') : backupStatus}
        trailing={isCreating && spinner}
        onPress={createBackup}
      />
      <ListRow
        leading={<IconDisc icon="folder-open-outline" />}
        title={t('restore.title')}
        subtitle={t('restore.description')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        leading={<IconDisc icon="grid-outline" />}
        title={t('csv.title')}
        subtitle={t(isExporting ? 'csv.exporting' : 'csv.description')}
        trailing={isExporting && spinner}
        onPress={exportCsv}
      />
      <ListRow
        leading={<IconDisc icon="shield-checkmark-outline" />}
        title={t('dataStorage.title')}
        subtitle={t('dataStorage.description')}
        onPress={() => navigation.navigate('DataStorage')}
      />
    </ListSection>
  );
}

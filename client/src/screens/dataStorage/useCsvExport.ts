import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { showFailureToast, showToast } from '../../components/toast';
import { serializeCsv } from '../../domain/csv';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { waitForRender } from '../../hooks/waitForRender';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import type { RootState } from '../../store/rootReducer';
import { selectCats, selectToday } from '../../store/selectors';
import { buildCsvTable, type CsvTableName } from './csvTables';

/** The share sheet takes one file, so the returned function first asks which table to export. */
export function useCsvExport(): [exportCsv: () => Promise<void>, isExporting: boolean] {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [{ decimalSeparator }] = useLocales();
  const { dialogs, documents } = useServices();
  const store = useStore<RootState>();
  const [isExporting, setIsExporting] = useState(false);

  async function shareTable(tableName: CsvTableName): Promise<void> {
    const data = store.getState();
    const today = selectToday(data);
    const text = serializeCsv(buildCsvTable(tableName, data, today, localizer), decimalSeparator);
    await documents.shareTextFile({ fileName: `Mewtrition-${tableName}-${today}.csv`, mimeType: 'text/csv', text });
  }

  const [exportCsv] = useExclusiveAction(async () => {
    if (selectCats(store.getState()).length === 0) return showFailureToast(t('csv.noRecords'));
    const tableName = await dialogs.showDialog<CsvTableName>({
      title: t('csv.title'),
      message: t('csv.prompt'),
      cancelLabel: t('common.cancel'),
      options: [
        { label: t('csv.tables.days'), value: 'days' },
        { label: t('csv.tables.entries'), value: 'entries' },
      ],
    });
    if (tableName === null) return;
    setIsExporting(true);
    await waitForRender();
    await shareTable(tableName).then(
      () => showToast(t('csv.created')),
      () => showFailureToast(t('csv.failed')),
    );
    setIsExporting(false);
  });

  return [exportCsv, isExporting];
}

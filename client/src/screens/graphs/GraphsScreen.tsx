import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryTab } from '../../components/history/HistoryTab';
import { CatGraphs } from './CatGraphs';

export function GraphsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HistoryTab
      title={t('tabs.Graphs')}
      noCatIcon="stats-chart-outline"
      noCatMessage={t('graphs.noCat')}
      getAction={(cat) => ({
        label: t('vetReport.title'),
        icon: 'document-text-outline',
        onPress: () => navigation.navigate('VetReport', { catId: cat.id }),
      })}
      renderContent={(cat) => <CatGraphs cat={cat} />}
    />
  );
}

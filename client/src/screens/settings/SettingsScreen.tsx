import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CatsSection } from './CatsSection';
import { DataSection } from './DataSection';
import { FeedingSection } from './FeedingSection';
import { PreferencesSection } from './PreferencesSection';
import { SharingSection } from './SharingSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.settings')} />}>
      <CatsSection />
      <FeedingSection />
      <PreferencesSection />
      <DataSection />
      <SharingSection />
    </Screen>
  );
}

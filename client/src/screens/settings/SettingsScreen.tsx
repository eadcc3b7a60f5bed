import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { CatsSection } from './CatsSection';
import { DataSection } from './DataSection';
import { FeedingSection } from './FeedingSection';
import { PreferencesSection } from './PreferencesSection';
import { SharingSection } from './SharingSection';

export function SettingsScreen({ route }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const isSharingFirst = route.params?.isSharingFirst;
  return (
    <Screen header={<ScreenHeader title={t('common.settings')} />}>
      {isSharingFirst && <SharingSection />}
      <CatsSection />
      <FeedingSection />
      <PreferencesSection />
      <DataSection />
      {!isSharingFirst && <SharingSection />}
    </Screen>
  );
}

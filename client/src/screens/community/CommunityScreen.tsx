import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { AppText } from '../../components/AppText';
import { NoCatState } from '../../components/NoCatState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../store/hooks';
import { selectCats } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { CommunityList } from './CommunityList';
import { SharingBanner } from './SharingBanner';
import { useListRefresh } from './useListRefresh';

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasCat = useAppSelector((state) => selectCats(state).length > 0);
  const { hasFailed, isRefreshing, refreshList } = useListRefresh(hasCat);

  const header = (
    <TabHeader>
      <AppText variant="title" role="heading">
        {t('tabs.Community')}
      </AppText>
      <AppText variant="lead" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('community.subtitle')}
      </AppText>
    </TabHeader>
  );

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <Screen hasTabBar header={header} refreshControl={hasCat ? refreshControl : undefined}>
      {hasCat ? (
        <>
          <SharingBanner />
          <CommunityList hasFailed={hasFailed} onRetry={refreshList} />
        </>
      ) : (
        <NoCatState icon="people-outline" message={t('community.noCat')} />
      )}
    </Screen>
  );
}

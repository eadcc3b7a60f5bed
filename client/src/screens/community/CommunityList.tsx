import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { HeadingRow } from '../../components/HeadingRow';
import { ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectCommunityCache } from '../../store/slices/communityCache';
import { CommunityRow } from './CommunityRow';
import { ListSkeleton } from './ListSkeleton';

/** The cached list, or the state that stands in for it. */
export function CommunityList({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const { foods, fetchedAt } = useAppSelector(selectCommunityCache);
  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };

  if (fetchedAt === null) {
    return hasFailed ? (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('community.unreachableTitle')}
        message={t('community.unreachableMessage')}
        action={{ ...retryAction, icon: 'refresh' }}
      />
    ) : (
      <>
        <HeadingRow title={t('community.listTitle')} />
        <ListSkeleton />
      </>
    );
  }

  return (
    <>
      <HeadingRow title={t('community.listTitle')}>
        <AppText variant="caption" color="textSecondary">
          {t('community.lastUpdated', { time: formatTime(fetchedAt) })}
        </AppText>
      </HeadingRow>
      {hasFailed && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('community.outdated')} action={retryAction} />
      )}
      {foods.length === 0 ? (
        <EmptyState icon="people-outline" title={t('community.emptyTitle')} message={t('community.emptyMessage')} />
      ) : (
        <ListSection>
          {foods.map((food, index) => (
            <CommunityRow key={food.barcode} food={food} rank={index + 1} />
          ))}
        </ListSection>
      )}
    </>
  );
}

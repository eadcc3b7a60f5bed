import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('appErrors.crashTitle')}
        message={t('appErrors.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

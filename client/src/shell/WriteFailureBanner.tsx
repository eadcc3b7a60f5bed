import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../components/Notice';
import { showFailureToast } from '../components/toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { flushChanges } from '../store/thunks/storage';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** Stays above `children` from a failed write until a write succeeds. */
export function WriteFailureBanner({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector((state) => state.runtime.hasWriteFailed);

  async function retryWrite(): Promise<void> {
    if (!(await dispatch(flushChanges()))) showFailureToast(t('appErrors.writeStillFailing'));
  }

  return (
    <>
      {hasWriteFailed && (
        <View style={{ paddingTop: insets.top, paddingHorizontal: spacing.sm, backgroundColor: colors.errorSurface }}>
          <Notice
            tone="error"
            icon="alert-circle-outline"
            message={t('appErrors.writeFailed')}
            action={{ label: t('common.tryAgain'), onPress: retryWrite }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

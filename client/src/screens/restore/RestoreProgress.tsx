import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function RestoreProgress({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen>
      <View accessible role="progressbar" aria-label={title} style={styles.progress}>
        <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
        <AppText variant="section" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('restore.keepOpen')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  spinner: { marginBottom: spacing.md },
});

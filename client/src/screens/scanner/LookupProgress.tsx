import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/** Covers the scanner while a product is looked up. */
export function LookupProgress({ barcode, onCancel }: { barcode: string; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const title = t('scanner.lookingUp');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { paddingBottom: insets.bottom + spacing.md }]}>
      <Card style={styles.card}>
        <ListRow leading={<ActivityIndicator size="large" color={colors.primary} />} title={title} subtitle={barcode} />
        <Button label={t('common.cancel')} variant="tonal" onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, backgroundColor: colors.scrim },
  card: { gap: spacing.xs, paddingTop: spacing.sm },
}));

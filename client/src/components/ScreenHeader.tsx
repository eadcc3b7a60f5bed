import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header does not scroll, so it must leave room for the content at large text sizes.
const MAX_TEXT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An icon button at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant="raised"
        color="text"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText
          variant="section"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});

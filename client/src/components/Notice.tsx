import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { keepUnitsWithNumbers } from '../i18n/lineBreaks';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type NoticeTone = 'info' | 'warning' | 'error' | 'inverse';

const TONE_COLORS: Record<NoticeTone, Record<'background' | 'text' | 'accent', ColorName>> = {
  info: { background: 'track', text: 'primary', accent: 'primary' },
  warning: { background: 'warningSurface', text: 'warningText', accent: 'warningText' },
  error: { background: 'errorSurface', text: 'error', accent: 'error' },
  inverse: { background: 'inverseSurface', text: 'inverseText', accent: 'inverseAccent' },
};

export interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: NoticeTone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, message, tone = 'info', action }: NoticeProps): ReactNode {
  const { background, text, accent } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useTheme().colors[background] }]}>
      <Icon name={icon} color={accent} />
      <AppText variant="label" color={text} role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
        {keepUnitsWithNumbers(message)}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color={accent} align="center" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

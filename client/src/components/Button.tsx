import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'destructive';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'primary',
  text: 'primary',
  destructive: 'error',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A pill for use beside text. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, variant = 'primary', isCompact, isBusy, disabled, style } = props;
  const { colors } = useTheme();
  const variantStyles = useVariantStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, borderRadius: MIN_TOUCH_SIZE / 2 },
  label: { flexShrink: 1 },
});

const useVariantStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.track },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: {},
  destructive: {},
}));

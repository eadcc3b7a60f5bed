import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { clampToRange } from '../domain/limits';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextVariant } from '../theme/tokens';

/** As in the systems' own text scaling, body text doubles and text that is already large grows less. */
function getMaxScale(fontSize: number): number {
  return clampToRange((2 * typography.body.fontSize) / fontSize, { min: 1.4, max: 2 });
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxScale(typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

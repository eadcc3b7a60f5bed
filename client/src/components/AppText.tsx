import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextVariant } from '../theme/tokens';

// As in the systems' own text scaling, text that is already large grows less than body text.
const LARGE_FONT_SIZE = 20;
const LARGE_FONT_MAX_SCALE = 1.4;
const MAX_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? LARGE_FONT_MAX_SCALE : MAX_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

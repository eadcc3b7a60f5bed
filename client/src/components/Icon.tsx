import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

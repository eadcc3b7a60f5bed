import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, shadows } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: 'raised' | 'tinted' | 'plain';
  color?: ColorName;
}

export function IconButton({ icon, variant = 'plain', color, style, ...touchableProps }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  tinted: { backgroundColor: colors.primaryTint },
  plain: {},
}));

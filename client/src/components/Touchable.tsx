import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.2;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Reanimated skips the spring when the system reduces motion. */
export function Touchable({ label, style, onPressOut, disabled, ...pressableProps }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  function endPress(event: GestureResponderEvent): void {
    pressProgress.set(withSpring(0, PRESS_SPRING));
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={endPress}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}

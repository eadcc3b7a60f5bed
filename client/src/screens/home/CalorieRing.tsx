import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getKcalOverTarget, getTargetProgress } from '../../domain/calories';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIZE = 160;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const ANIMATION_MS = 600;
const MAX_TEXT_SCALE = 1.15;

// A 270° arc that is open at the bottom, drawn clockwise from its lower left end.
const END_OFFSET = RADIUS * Math.SQRT1_2;
const ARC_PATH = `M ${SIZE / 2 - END_OFFSET} ${SIZE / 2 + END_OFFSET} a ${RADIUS} ${RADIUS} 0 1 1 ${2 * END_OFFSET} 0`;
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;
const arcProps = { d: ARC_PATH, fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;

export function CalorieRing({ kcal, targetKcal }: { kcal: number; targetKcal: number }): ReactNode {
  const { t, formatKcal, formatKcalOfTarget, formatNumber } = useLocalizer();
  const { colors, gradients } = useTheme();
  const isStacked = useIsStackedLayout();
  const gradientId = useId();
  const isOverTarget = getKcalOverTarget(kcal, targetKcal) > 0;
  const [startColor, endColor] = isOverTarget ? gradients.overTarget : gradients.progress;
  const progress = getTargetProgress(kcal, targetKcal);

  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, { duration: ANIMATION_MS }));
  }, [animatedProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - animatedProgress.get()),
    // A dash of zero length would still draw its round cap.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={formatKcalOfTarget(kcal, targetKcal)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.ring, !isStacked && styles.besideFigures]}
    >
      <Svg viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path {...arcProps} stroke={colors.track} />
        <AnimatedPath
          {...arcProps}
          stroke={`url(#${gradientId})`}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
      <Icon name="flame" color={isOverTarget ? 'targetLine' : 'primary'} />
      <AppText variant="ringValue" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formatNumber(kcal)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('home.ofTarget', { target: formatKcal(targetKcal) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  besideFigures: { maxWidth: '54%' },
  ring: {
    width: SIZE,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    // The arc's opening leaves this much of the square empty.
    marginBottom: -STROKE_WIDTH,
  },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { PointTexts } from '../../components/history/chartTexts';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Position, Size } from '../../domain/chartGeometry';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { getTooltipPosition } from './tooltipPosition';

// The tooltip must fit inside the chart, whose size does not follow the text size.
const MAX_TEXT_SCALE = 1.3;

interface ChartTooltipProps {
  point: Position;
  texts: PointTexts;
  chartSize: Size;
  onOpenDay: () => void;
}

/** The whole tooltip is the "Open day" button, which makes that target larger than its text. */
export function ChartTooltip({ point, texts, chartSize, onOpenDay }: ChartTooltipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const position = size && getTooltipPosition(point, size, chartSize);
  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      // Unlike `left`, a transform does not change the width that the text may take.
      style={[
        styles.frame,
        position ? { transform: [{ translateX: position.x }, { translateY: position.y }] } : styles.unmeasured,
      ]}
    >
      <Touchable label={t('graphs.openDay')} accessibilityHint={texts.date} onPress={onOpenDay} style={styles.tooltip}>
        <AppText variant="caption" color="inverseTextSecondary" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {texts.date}
        </AppText>
        <AppText variant="statistic" color="inverseText" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {texts.value}
        </AppText>
        <View style={styles.action}>
          <AppText variant="captionStrong" color="inverseAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t('graphs.openDay')}
          </AppText>
          <Icon name="chevron-forward" size={12} color="inverseAccent" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', top: 0, left: 0, maxWidth: '100%' },
  unmeasured: { opacity: 0 },
  tooltip: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverseSurface,
  },
  action: { flexDirection: 'row', alignItems: 'center' },
}));

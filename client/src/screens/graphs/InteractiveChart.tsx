import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';

import { createAxisFormat, describeChart, describePoint } from '../../components/history/chartTexts';
import { joinLabels } from '../../components/RowText';
import { createChartGeometry, type Size } from '../../domain/chartGeometry';
import type { ChartSeries } from '../../domain/chartSeries';
import type { DateKey } from '../../domain/dates';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { ChartDrawing, SelectionMarker } from './ChartDrawing';
import { ChartTooltip } from './ChartTooltip';
import { usePointSelection } from './usePointSelection';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface InteractiveChartProps {
  series: ChartSeries;
  size: Size;
  color: string;
  onOpenDay: (date: DateKey) => void;
}

export function InteractiveChart({ series, size, color, onOpenDay }: InteractiveChartProps): ReactNode {
  const localizer = useLocalizer();
  const geometry = useMemo(
    () => createChartGeometry(series, size, createAxisFormat(series.metric, localizer)),
    [series, size, localizer],
  );
  const { selectedPoint, gesture, stepSelection } = usePointSelection(geometry.points);
  const texts = selectedPoint && describePoint(selectedPoint, series, localizer);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS derives its adjustable trait from this name only, and not from role="slider".
          accessibilityRole="adjustable"
          aria-label={describeChart(series, localizer)}
          aria-valuetext={joinLabels(texts?.date, texts?.value)}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepSelection}
        >
          <Svg width={size.width} height={size.height}>
            <ChartDrawing geometry={geometry} color={color} />
            {selectedPoint && <SelectionMarker geometry={geometry} color={color} point={selectedPoint} />}
          </Svg>
        </View>
      </GestureDetector>
      {/* Outside the detector, so that a press on it never reaches the chart's gestures. */}
      {texts && (
        <ChartTooltip
          point={selectedPoint}
          texts={texts}
          chartSize={size}
          onOpenDay={() => onOpenDay(selectedPoint.latestDate)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { describeSeries, describeTargetLine } from '../../components/history/chartTexts';
import { Legend, LegendItem } from '../../components/history/Legend';
import { SERIES_COLORS } from '../../components/history/seriesColors';
import type { Size } from '../../domain/chartGeometry';
import type { ChartSeries } from '../../domain/chartSeries';
import type { DateKey } from '../../domain/dates';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { TargetLine } from './ChartDrawing';
import { InteractiveChart } from './InteractiveChart';

interface ChartProps {
  series: ChartSeries;
  /** A change clears the selected point. */
  selectionKey: string;
  onOpenDay: (date: DateKey) => void;
}

/** Measures the room for the chart, and adds its legend. */
export function Chart({ series, selectionKey, onOpenDay }: ChartProps): ReactNode {
  const localizer = useLocalizer();
  const color = useTheme().colors[SERIES_COLORS[series.metric]];
  const [size, setSize] = useState<Size | null>(null);
  const targetLabel = describeTargetLine(series, localizer);
  return (
    <>
      <View testID="chart" onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.chart}>
        {size && size.width > 0 && (
          <InteractiveChart key={selectionKey} series={series} size={size} color={color} onOpenDay={onOpenDay} />
        )}
      </View>
      <Legend>
        <LegendItem label={describeSeries(series, localizer)}>
          <Svg width={8} height={8}>
            <Circle cx={4} cy={4} r={4} fill={color} />
          </Svg>
        </LegendItem>
        {targetLabel !== null && (
          <LegendItem label={targetLabel}>
            <Svg width={16} height={2}>
              <TargetLine path="M0,1H16" />
            </Svg>
          </LegendItem>
        )}
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({ chart: { height: 224 } });

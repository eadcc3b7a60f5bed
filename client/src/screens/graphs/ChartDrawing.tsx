import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path, Text } from 'react-native-svg';

import {
  GAP_DASH_PATTERN,
  TARGET_DASH_PATTERN,
  type ChartGeometry,
  type PlottedPoint,
} from '../../domain/chartGeometry';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/tokens';

interface ChartDrawingProps {
  geometry: ChartGeometry;
  color: string;
}

export function TargetLine({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  return <Path d={path} fill="none" stroke={colors.targetLine} strokeWidth={2} strokeDasharray={TARGET_DASH_PATTERN} />;
}

/** Memoized, because a drag changes the selection many times a second and nothing here depends on it. */
export const ChartDrawing = memo(function ChartDrawing({ geometry, color }: ChartDrawingProps): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.tabLabel;
  return (
    <>
      <Path d={geometry.gridPath} stroke={colors.border} />
      {geometry.labels.map(({ x, y, anchor, text }) => (
        <Text
          key={`${x},${y}`}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.textSecondary}
          fontFamily={fontFamily}
          fontSize={fontSize}
        >
          {text}
        </Text>
      ))}
      <TargetLine path={geometry.targetPath} />
      <G stroke={color} strokeWidth={2} strokeLinecap="round">
        <Path d={geometry.gapPath} strokeDasharray={GAP_DASH_PATTERN} strokeOpacity={0.55} />
        <Path d={geometry.linePath} />
      </G>
      {geometry.points.map(({ x, y, latestDate }) => (
        <Circle key={latestDate} cx={x} cy={y} r={geometry.markerRadius} fill={color} />
      ))}
    </>
  );
});

export function SelectionMarker({ geometry, color, point }: ChartDrawingProps & { point: PlottedPoint }): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = geometry.plot;
  return (
    <>
      <Line x1={point.x} x2={point.x} y1={top} y2={bottom} stroke={color} strokeOpacity={0.4} strokeWidth={1.5} />
      <Circle cx={point.x} cy={point.y} r={7} fill={color} stroke={colors.surface} strokeWidth={2} />
    </>
  );
}

import { least, median, pairs } from 'd3-array';

import { createDateAxis, createValueAxis, type DateAxis, type PlotArea, type ValueAxis } from './chartAxes';
import type { ChartSeries, PeriodValue, SeriesPoint } from './chartSeries';
import { countDaysBetween } from './dates';
import { clampToRange, type NumberRange } from './limits';
import type { WeightUnit } from './schemas';

const PLOT_MARGINS: PlotArea = { left: 40, right: 18, top: 28, bottom: 24 };
const LABEL_GAP = 8;
const MARKER_RADIUS_RANGE: NumberRange = { min: 1.5, max: 4.5 };
const MARKER_RADIUS_PER_SPACING = 0.38;

/** Moves a label's baseline down, so that the text is centered on its tick. */
const BASELINE_OFFSET = 4;

export const TARGET_DASH_PATTERN = '5 5';
export const GAP_DASH_PATTERN = '1 4';

export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

export type PlottedPoint = SeriesPoint & Position;

interface AxisLabel extends Position {
  text: string;
  anchor: 'middle' | 'end';
}

/** What the axes need from the owner's language and settings. */
export interface AxisFormat {
  weightUnit: WeightUnit;
  unitLabel: string;
  formatValueTick: (value: number) => string;
  formatDateTick: (tick: DateAxis['ticks'][number]) => string;
}

/** Everything that the screen and the vet report draw. Paths are SVG path data, and empty when there is no line. */
export interface ChartGeometry {
  plot: PlotArea;
  points: PlottedPoint[];
  markerRadius: number;
  labels: AxisLabel[];
  gridPath: string;
  /** Joins the points of adjacent periods. */
  linePath: string;
  /** Joins weights across periods without one. Calories have no such connector. */
  gapPath: string;
  targetPath: string;
}

function formatPosition({ x, y }: Position): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function createSegmentsPath(segments: [Position, Position][]): string {
  return segments.map(([start, end]) => `M${formatPosition(start)}L${formatPosition(end)}`).join('');
}

function areAdjacent([earlier, later]: [PeriodValue, PeriodValue]): boolean {
  return countDaysBetween(earlier.period.lastDate, later.period.firstDate) === 1;
}

function createTargetPath(steps: PeriodValue[], dateAxis: DateAxis, valueAxis: ValueAxis): string {
  const commands = steps.map((step, index) => {
    const previousStep = steps[index - 1];
    const { left, right } = dateAxis.getBounds(step.period);
    const y = valueAxis.getY(step.value);
    const startCommand = previousStep && areAdjacent([previousStep, step]) ? 'L' : 'M';
    return `${startCommand}${formatPosition({ x: left, y })}L${formatPosition({ x: right, y })}`;
  });
  return commands.join('');
}

function listAxisLabels(plot: PlotArea, dateAxis: DateAxis, valueAxis: ValueAxis, format: AxisFormat): AxisLabel[] {
  const valueLabel = { x: plot.left - LABEL_GAP, anchor: 'end' } as const;
  const dateLabel = { y: plot.bottom + 2 * LABEL_GAP + BASELINE_OFFSET, anchor: 'middle' } as const;
  return [
    { ...valueLabel, y: plot.top - 2 * LABEL_GAP, text: format.unitLabel },
    ...valueAxis.ticks.map(({ value, y }) => ({
      ...valueLabel,
      y: y + BASELINE_OFFSET,
      text: format.formatValueTick(value),
    })),
    ...dateAxis.ticks.map((tick) => ({ ...dateLabel, x: tick.x, text: format.formatDateTick(tick) })),
  ];
}

export function createChartGeometry(series: ChartSeries, size: Size, format: AxisFormat): ChartGeometry {
  const plot = { ...PLOT_MARGINS, right: size.width - PLOT_MARGINS.right, bottom: size.height - PLOT_MARGINS.bottom };
  const dateAxis = createDateAxis(series.range, plot);
  const valueAxis = createValueAxis(series, format.weightUnit, plot);
  const points = series.points.map((point) => ({
    ...point,
    x: dateAxis.getBounds(point.period).center,
    y: valueAxis.getY(point.value),
  }));
  const segments = pairs(points);
  const pointSpacing = median(segments, ([start, end]) => end.x - start.x) ?? Infinity;
  return {
    plot,
    points,
    markerRadius: clampToRange(pointSpacing * MARKER_RADIUS_PER_SPACING, MARKER_RADIUS_RANGE),
    labels: listAxisLabels(plot, dateAxis, valueAxis, format),
    gridPath: valueAxis.ticks.map(({ y }) => `M${formatPosition({ x: plot.left, y })}H${plot.right}`).join(''),
    linePath: createSegmentsPath(segments.filter(areAdjacent)),
    gapPath: series.metric === 'weight' ? createSegmentsPath(segments.filter((segment) => !areAdjacent(segment))) : '',
    targetPath: createTargetPath(series.targetSteps, dateAxis, valueAxis),
  };
}

export function findNearestPoint(points: PlottedPoint[], x: number): PlottedPoint | undefined {
  return least(points, (point) => Math.abs(point.x - x));
}

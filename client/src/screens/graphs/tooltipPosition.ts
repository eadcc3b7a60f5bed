import type { Position, Size } from '../../domain/chartGeometry';
import { clampToRange } from '../../domain/limits';
import { spacing } from '../../theme/tokens';

/** The tooltip's top left corner: centered above `point`, or below it without room, and always inside the chart. */
export function getTooltipPosition(point: Position, tooltip: Size, chart: Size): Position {
  const yAbove = point.y - spacing.md - tooltip.height;
  return {
    x: clampToRange(point.x - tooltip.width / 2, { min: 0, max: chart.width - tooltip.width }),
    y: yAbove >= 0 ? yAbove : Math.min(point.y + spacing.md, chart.height - tooltip.height),
  };
}

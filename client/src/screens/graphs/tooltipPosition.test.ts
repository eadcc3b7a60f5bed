import { getTooltipPosition } from './tooltipPosition';

const CHART = { width: 300, height: 200 };
const TOOLTIP = { width: 120, height: 100 };

test.each([
  ['is centered above the point', { x: 150, y: 150 }, { x: 90, y: 38 }],
  ['is below a point near the top', { x: 150, y: 30 }, { x: 90, y: 42 }],
  ['stops at the left edge', { x: 40, y: 150 }, { x: 0, y: 38 }],
  ['stops at the right edge', { x: 290, y: 150 }, { x: 180, y: 38 }],
  ['stops at the bottom edge', { x: 150, y: 105 }, { x: 90, y: 100 }],
])('the tooltip %s', (_description, point, expected) => {
  expect(getTooltipPosition(point, TOOLTIP, CHART)).toEqual(expected);
});

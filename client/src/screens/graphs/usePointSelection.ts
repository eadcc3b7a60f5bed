import { useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { createHorizontalPan, TOUCH_SLOP } from '../../components/history/horizontalPan';
import { findNearestPoint, type PlottedPoint } from '../../domain/chartGeometry';
import { isDateInRange, type DateKey } from '../../domain/dates';

interface PointSelection {
  selectedPoint: PlottedPoint | undefined;
  /** A tap or a horizontal drag selects the nearest point. A tap on the selected point clears the selection. */
  gesture: ComposedGesture;
  /** Handles a screen reader's increment and decrement. The first step selects the latest point. */
  stepSelection: (event: AccessibilityActionEvent) => void;
}

export function usePointSelection(points: PlottedPoint[]): PointSelection {
  // A date stays valid when an edit adds or removes a point; an index would not.
  const [selectedDate, setSelectedDate] = useState<DateKey>();
  const selectedIndex = points.findIndex(({ period }) => selectedDate && isDateInRange(selectedDate, period));
  const selectedPoint = points[selectedIndex];

  function selectNearestPoint({ x }: { x: number }): void {
    setSelectedDate(findNearestPoint(points, x)?.latestDate);
  }

  function toggleNearestPoint({ x }: { x: number }, isCompleted: boolean): void {
    const point = findNearestPoint(points, x);
    if (isCompleted) setSelectedDate(point === selectedPoint ? undefined : point?.latestDate);
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    const point = selectedPoint ? points[selectedIndex + offset] : points.at(-1);
    if (point) setSelectedDate(point.latestDate);
  }

  const drag = createHorizontalPan().withTestId('chart-drag').onStart(selectNearestPoint).onUpdate(selectNearestPoint);
  const tap = Gesture.Tap().withTestId('chart-tap').maxDistance(TOUCH_SLOP).runOnJS(true);
  return { selectedPoint, gesture: Gesture.Race(drag, tap.onEnd(toggleNearestPoint)), stepSelection };
}

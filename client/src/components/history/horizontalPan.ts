import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/** How far a finger moves before it counts as a drag or a scroll. */
export const TOUCH_SLOP = 10;

/** A pan that fails when the finger first moves vertically, which leaves that touch to the screen's scroll view. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan().activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP]).failOffsetY([-TOUCH_SLOP, TOUCH_SLOP]).runOnJS(true);
}

import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** Whether text is so large for this screen that side-by-side content has to be stacked. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}

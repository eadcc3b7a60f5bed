import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, tabBarMetrics } from '../theme/tokens';

/** The distance from the bottom of the screen at which content is clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + tabBarMetrics.bottomMargin + tabBarMetrics.height + spacing.lg;
}

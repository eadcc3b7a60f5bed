import { useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';

/** Keeps the error message beneath a focused field visible above the keyboard. */
const FIELD_ERROR_CLEARANCE = 64;

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays in view while the content scrolls. */
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Owns the safe area, keyboard avoidance and scrolling of every screen. */
export function Screen(props: ScreenProps): ReactNode {
  const { header, footer, hasTabBar, isScrollable = true, refreshControl, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: hasTabBar ? tabBarClearance : contentInset + spacing.xl },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));

import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';

import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, shadows, tabBarMetrics } from '../theme/tokens';
import { Notice, type NoticeProps } from './Notice';

const HEADER_HEIGHT = 60;
const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

let lastPosition: ToastPosition | undefined;

function showNotice(position: ToastPosition, props: NoticeProps): void {
  lastPosition = position;
  Toast.show({ type: 'notice', position, props, visibilityTime: props.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(props.message);
}

export function showToast(message: string, action?: NoticeProps['action']): void {
  showNotice('bottom', { icon: 'checkmark-circle-outline', message, action });
}

/** At the top, where it can stay while a sheet or the keyboard is open. */
export function showFailureToast(message: string): void {
  showNotice('top', { icon: 'alert-circle-outline', message });
}

export function hideBottomToast(): void {
  if (lastPosition === 'bottom') Toast.hide();
}

function ToastNotice({ isVisible, action, ...noticeProps }: NoticeProps & { isVisible: boolean }): ReactNode {
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  // The library keeps a hidden toast mounted, and its action must not run a second time.
  return (
    <View aria-hidden={!isVisible} style={[useStyles().toast, { pointerEvents: isVisible ? 'auto' : 'none' }]}>
      <Notice {...noticeProps} tone="inverse" action={action && { label: action.label, onPress: runAction }} />
    </View>
  );
}

const toastConfig: ToastConfig = { notice: ({ props, isVisible }) => <ToastNotice {...props} isVisible={isVisible} /> };

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={toastConfig}
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT}
      bottomOffset={useTabBarClearance()}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: tabBarMetrics.sideMargin,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));

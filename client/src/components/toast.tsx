import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, shadows, tabBarMetrics } from '../theme/tokens';
import { Notice, type NoticeProps } from './Notice';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

function showNotice(props: NoticeProps): void {
  Toast.show({ type: 'notice', props, visibilityTime: props.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS });
  AccessibilityInfo.announceForAccessibility(props.message);
}

export function showToast(message: string, action?: NoticeProps['action']): void {
  showNotice({ icon: 'checkmark-circle-outline', message, action });
}

export function showFailureToast(message: string): void {
  showNotice({ icon: 'alert-circle-outline', message });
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
  return <Toast config={toastConfig} position="bottom" bottomOffset={useTabBarClearance()} />;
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

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../components/AppText';
import { EdgeFade } from '../components/EdgeFade';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, tabBarMetrics } from '../theme/tokens';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Calendar', icon: 'calendar' },
  { name: 'Graphs', icon: 'stats-chart' },
  { name: 'Community', icon: 'people' },
] as const;

const SCAN_BUTTON_SIZE = 52;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <>
      <EdgeFade edge="bottom" size={insets.bottom + tabBarMetrics.height} />
      <View style={[styles.bar, { bottom: insets.bottom + tabBarMetrics.bottomMargin }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, icon }) => {
            const isSelected = state.routes[state.index]?.name === name;
            const color = isSelected ? 'inverseAccent' : 'inverseTextSecondary';
            return (
              <Touchable
                key={name}
                label={t(`tabs.${name}`)}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View collapsable={false} style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                  <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                </View>
                <AppText
                  variant="tabLabel"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <Touchable label={t('tabs.scan')} onPress={() => navigation.navigate('Scanner', {})}>
          <Gradient name="scanButton" style={styles.scanButton}>
            <Icon name="barcode-outline" size={26} color="inverseText" />
          </Gradient>
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: tabBarMetrics.sideMargin,
    right: tabBarMetrics.sideMargin,
    height: tabBarMetrics.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: tabBarMetrics.radius,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconPill: { width: 48, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  selectedIconPill: { backgroundColor: colors.inverseSelection },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

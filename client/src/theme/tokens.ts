import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { thumbnail: 12, control: 16, card: 20, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;

export const tabBarMetrics = { height: 68, radius: 22, sideMargin: 16, bottomMargin: 8 };

export const shadows = {
  card: '0 4px 16px rgba(15, 23, 42, 0.06)',
  floating: '0 8px 24px rgba(1, 32, 25, 0.28)',
};

export const PRESS_SPRING = { damping: 18, stiffness: 320, mass: 1 };

const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  amount: { fontFamily: fontFamilies.bold, fontSize: 44, fontVariant: ['tabular-nums'] },
  ringValue: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 42, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  statistic: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  section: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  rowValue: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  input: { fontFamily: fontFamilies.medium, fontSize: 16 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 17 },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

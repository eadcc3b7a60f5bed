type Gradient = readonly [string, string];

const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#F0FDFA',
  track: '#CCFBF1',
  warningSurface: '#FEF3C7',
  warningText: '#92400E',
  weightSeries: '#6366F1',
  targetLine: '#D97706',
  error: '#B91C1C',
  errorSurface: '#FEF2F2',
  // The tab bar, tooltips and toasts are dark in both themes.
  inverseSurface: '#012019',
  inverseBorder: '#0B3A31',
  inverseSelection: '#073E35',
  inverseText: '#FFFFFF',
  inverseTextSecondary: '#C5D3D0',
  inverseAccent: '#5EEAD4',
  scrim: 'rgba(1, 12, 10, 0.62)',
};

const darkColors: Colors = {
  ...lightColors,
  background: '#111827',
  surface: '#1F2937',
  border: '#374151',
  text: '#F9FAFB',
  textSecondary: '#B4BCC8',
  primary: '#5EEAD4',
  onPrimary: '#042F2E',
  primaryTint: '#123B3A',
  track: '#134E4A',
  warningSurface: '#45300F',
  warningText: '#FCD34D',
  weightSeries: '#A5B4FC',
  targetLine: '#FCD34D',
  error: '#F87171',
  errorSurface: '#3B1519',
};

const lightGradients: Gradients = {
  progress: ['#2DD4BF', '#0D9488'],
  overTarget: ['#FCD34D', '#F59E0B'],
  selection: ['#0F766E', '#0E8378'],
  panel: ['#CCFBF1', '#F0FDFA'],
  scanButton: ['#14B8A6', '#0F766E'],
  illustration: ['#99F6E4', '#E6FDF8'],
};

const darkGradients: Gradients = {
  ...lightGradients,
  selection: ['#5EEAD4', '#2DD4BF'],
  panel: ['#134E4A', '#123B3A'],
  illustration: ['#5EEAD4', '#99F6E4'],
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
type Gradients = Record<'progress' | 'overTarget' | 'selection' | 'panel' | 'scanButton' | 'illustration', Gradient>;

export interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
  gradients: Gradients;
}

export const themes: Record<Theme['name'], Theme> = {
  light: { name: 'light', colors: lightColors, gradients: lightGradients },
  dark: { name: 'dark', colors: darkColors, gradients: darkGradients },
};

export const furColors = [
  { name: 'ginger', fur: '#FDBA74', features: '#1F2937' },
  { name: 'gray', fur: '#CBD5E1', features: '#1F2937' },
  { name: 'black', fur: '#475569', features: '#F8FAFC' },
  { name: 'cream', fur: '#F3DDB3', features: '#1F2937' },
  { name: 'brown', fur: '#B98A62', features: '#1F2937' },
] as const;

export const illustrationColors = {
  avatarBackground: '#DDFBF3',
  innerEar: '#FECDD3',
  nose: '#FB7185',
  kibble: '#B45309',
  bowl: '#0F766E',
  bowlPaw: '#99F6E4',
};

export const foodTileColors = {
  dry: { background: '#FFEDD5', icon: '#C2410C' },
  wet: { background: '#DBEAFE', icon: '#1D4ED8' },
  treat: { background: '#FCE7F3', icon: '#BE185D' },
  prescription: { background: '#EDE9FE', icon: '#6D28D9' },
};

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { Theme } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface GradientProps extends ViewProps {
  name: keyof Theme['gradients'];
}

export function Gradient({ name, ...viewProps }: GradientProps): ReactNode {
  return <LinearGradient colors={useTheme().gradients[name]} start={[0, 0.25]} end={[1, 0.75]} {...viewProps} />;
}

import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../domain/schemas';
import { themes, type Theme } from './colors';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemThemeName : appearance];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

/** Fades scrolling content into the page background along one edge of the parent. */
export function EdgeFade({ edge, size }: { edge: 'right' | 'bottom'; size: number }): ReactNode {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.7]}
      start={[0, 0]}
      end={edge === 'right' ? [1, 0] : [0, 1]}
      style={[styles.fade, edge === 'right' ? { top: 0, width: size } : { left: 0, height: size }]}
    />
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' } });

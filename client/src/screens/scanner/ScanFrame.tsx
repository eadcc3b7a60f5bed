import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';

// A 250 × 150 opening with a corner radius of 20, inside a margin of 4 for the stroke of the brackets.
const WIDTH = 258;
const HEIGHT = 158;
const OPENING_PATH = 'M24 4H234a20 20 0 0 1 20 20V134a20 20 0 0 1-20 20H24a20 20 0 0 1-20-20V24a20 20 0 0 1 20-20Z';
const BRACKETS_PATH = [
  'M4 42V24a20 20 0 0 1 20-20h18',
  'M216 4h18a20 20 0 0 1 20 20v18',
  'M254 116v18a20 20 0 0 1-20 20h-18',
  'M42 154H24a20 20 0 0 1-20-20v-18',
].join('');

/** A full-width strip that is dimmed around a clear opening. */
export function ScanFrame(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.side} />
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={`M0 0H${WIDTH}V${HEIGHT}H0Z${OPENING_PATH}`} fill={colors.scrim} fillRule="evenodd" />
        <Path d={BRACKETS_PATH} fill="none" stroke={colors.inverseAccent} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <View style={styles.side} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row' },
  side: { flex: 1, backgroundColor: colors.scrim },
}));

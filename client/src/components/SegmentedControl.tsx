import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            label={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            {isSelected && <Gradient name="selection" style={[StyleSheet.absoluteFill, styles.selection]} />}
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: spacing.xs },
  selection: { borderRadius: radii.control },
}));

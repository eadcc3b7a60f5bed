import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { joinLabels, RowText } from './RowText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionCardsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionCards<Value extends string>(props: OptionCardsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, description }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            label={joinLabels(label, description)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <RowText title={label} subtitle={description} />
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

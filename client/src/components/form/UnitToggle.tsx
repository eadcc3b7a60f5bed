import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface UnitToggleProps<Unit> {
  label: string;
  units: [Unit, Unit];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** The unit inside a field. Pressing it switches to the other unit. */
export function UnitToggle<Unit extends 'g' | 'oz' | 'kg' | 'lb' | 'kcal' | 'kJ'>(
  props: UnitToggleProps<Unit>,
): ReactNode {
  const { label, units, value, onChange } = props;
  const { t } = useTranslation();
  const symbol = t('units', { returnObjects: true })[value];
  return (
    <Touchable
      label={t('common.labeledValue', { label, value: symbol })}
      onPress={() => onChange(value === units[0] ? units[1] : units[0])}
      style={styles.toggle}
    >
      <AppText variant="input" color="primary">
        {symbol}
      </AppText>
      <Icon name="swap-vertical" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.md,
  },
});

import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { DateKey } from '../../domain/dates';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

interface DateFieldProps extends FieldProps {
  value: DateKey | null;
  maximumDate: DateKey;
  onChange: (date: DateKey) => void;
  onClear?: () => void;
}

export function DateField({ value, maximumDate, onChange, onClear, ...fieldProps }: DateFieldProps): ReactNode {
  const { t, formatDate } = useLocalizer();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value === null ? t('common.chooseDate') : formatDate(value, 'long');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field {...fieldProps}>
      <InputFrame isFocused={isPickerOpen} isInvalid={fieldProps.error !== undefined}>
        <Touchable
          label={t('common.labeledValue', { label: fieldProps.label, value: text })}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="calendar-outline" color="textSecondary" />
          <AppText variant="input" color={value === null ? 'textSecondary' : 'text'} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {onClear && value !== null && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearField', { field: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
      {isPickerOpen && (
        <DatePicker
          value={value ?? maximumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});

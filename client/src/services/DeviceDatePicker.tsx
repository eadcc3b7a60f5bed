import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { parseDateKey, toDateKey, type DateKey } from '../domain/dates';
import { useLocalizer } from '../i18n/LocaleProvider';
import { useTheme } from '../theme/ThemeProvider';

export interface DatePickerProps {
  value: DateKey;
  maximumDate: DateKey;
  onChange: (date: DateKey) => void;
  onClose: () => void;
}

/** An inline calendar on iOS. On Android it is a dialog, which is open while this component is mounted. */
export function DeviceDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps): ReactNode {
  const theme = useTheme();
  const { language } = useLocalizer();

  function selectDate(_event: unknown, instant: Date): void {
    if (Platform.OS === 'android') onClose();
    onChange(toDateKey(instant));
  }

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseDateKey(value)}
      maximumDate={parseDateKey(maximumDate)}
      locale={language}
      accentColor={theme.colors.primary}
      themeVariant={theme.name}
      onValueChange={selectDate}
      onDismiss={onClose}
    />
  );
}

import { Input } from '@mewtrition/client/src/components/form/Input';
import type { DatePickerProps } from '@mewtrition/client/src/services/DeviceDatePicker';
import type { ReactNode } from 'react';
import { z } from 'zod';

/** Stands in for the system's date picker with a field that takes YYYY-MM-DD. */
export function FakeDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps): ReactNode {
  function selectIfValid(text: string): void {
    if (!z.iso.date().safeParse(text).success || text > maximumDate) return;
    onClose();
    onChange(text);
  }

  return <Input label="Date picker" unit="YYYY-MM-DD" placeholder={value} onChangeText={selectIfValid} autoFocus />;
}

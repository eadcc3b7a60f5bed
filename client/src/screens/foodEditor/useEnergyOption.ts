import { useController } from 'react-hook-form';

import type { FoodForm, FoodFormValues } from './foodForm';

/** Binds a choice that changes how the calories and the pack size are read, so that their errors follow it. */
export function useEnergyOption<Name extends 'basis' | 'energyUnit' | 'packUnit'>(
  { control }: FoodForm,
  name: Name,
): [FoodFormValues[Name], (value: FoodFormValues[Name]) => void] {
  const { value, onChange } = useController({ control, name, rules: { deps: ['energy', 'packSize'] } }).field;
  return [value as FoodFormValues[Name], onChange];
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitToggle } from '../../components/form/UnitToggle';
import type { FoodForm } from './foodForm';
import { useEnergyOption } from './useEnergyOption';

export function PackUnitToggle({ form }: { form: FoodForm }): ReactNode {
  const { t } = useTranslation();
  const [packUnit, setPackUnit] = useEnergyOption(form, 'packUnit');
  return <UnitToggle label={t('foodEditor.packUnit')} units={['g', 'oz']} value={packUnit} onChange={setPackUnit} />;
}

import { useState, type ReactNode } from 'react';

import { Field } from '../../components/form/Field';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { AnalysisFields } from './AnalysisFields';
import type { EnergyFormOutput } from './energyForm';
import type { FoodForm } from './foodForm';
import { PrintedEnergyFields } from './PrintedEnergyFields';
import { useEnergyOption } from './useEnergyOption';

const PRINTED_BASES = ['per100g', 'perKg', 'perPack'] as const;

/** `result` is undefined while the fields are incomplete or invalid. */
export function EnergySection({ form, result }: { form: FoodForm; result: EnergyFormOutput | undefined }): ReactNode {
  const { t, formatFoodEnergy } = useLocalizer();
  const [basis, setBasis] = useEnergyOption(form, 'basis');
  // Returning from the estimate restores this, so that the typed calories keep their meaning.
  const [basisBeforeEstimate, setBasisBeforeEstimate] = useState<typeof basis>('per100g');
  const isEstimate = basis === 'estimate';

  function startEstimate(): void {
    setBasisBeforeEstimate(basis);
    setBasis('estimate');
  }

  return (
    <Field label={t(isEstimate ? 'energy.analysisTitle' : 'energy.title')}>
      {isEstimate ? (
        <AnalysisFields form={form} />
      ) : (
        <>
          <SegmentedControl
            label={t('energy.title')}
            options={PRINTED_BASES.map((value) => ({ value, label: t(`energy.${value}`) }))}
            value={basis}
            onChange={setBasis}
          />
          <PrintedEnergyFields form={form} hasPackSize={basis === 'perPack'} />
        </>
      )}
      <Notice
        icon="flame"
        message={result ? formatFoodEnergy(result) : t('energy.noResult')}
        action={
          isEstimate
            ? { label: t('energy.enterInstead'), onPress: () => setBasis(basisBeforeEstimate) }
            : { label: t('energy.notOnLabel'), onPress: startEstimate }
        }
      />
    </Field>
  );
}

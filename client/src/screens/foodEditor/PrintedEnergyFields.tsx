import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/form/Field';
import { useInputBinding } from '../../components/form/FormInput';
import { Input } from '../../components/form/Input';
import { UnitToggle } from '../../components/form/UnitToggle';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { spacing } from '../../theme/tokens';
import type { FoodForm } from './foodForm';
import { PackUnitToggle } from './PackUnitToggle';
import { useEnergyOption } from './useEnergyOption';

export function PrintedEnergyFields({ form, hasPackSize }: { form: FoodForm; hasPackSize: boolean }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const energy = useInputBinding(form.control, 'energy');
  const packSize = useInputBinding(form.control, 'packSize', ['energy']);
  const [energyUnit, setEnergyUnit] = useEnergyOption(form, 'energyUnit');
  const frameStyle = !isStacked && styles.frame;

  return (
    <>
      <View style={[styles.fields, !isStacked && styles.row]}>
        <Input
          {...energy.inputProps}
          label={t('energy.calories')}
          keyboardType="decimal-pad"
          frameStyle={frameStyle}
          trailing={
            <UnitToggle label={t('energy.unit')} units={['kcal', 'kJ']} value={energyUnit} onChange={setEnergyUnit} />
          }
        />
        {hasPackSize && (
          <>
            <AppText color="textSecondary">{t('energy.inPack')}</AppText>
            <Input
              {...packSize.inputProps}
              label={t('foodEditor.packSize')}
              keyboardType="decimal-pad"
              frameStyle={frameStyle}
              trailing={<PackUnitToggle form={form} />}
            />
          </>
        )}
      </View>
      <FieldError message={energy.error} />
      {hasPackSize && packSize.error !== undefined && (
        <FieldError message={t('common.labeledValue', { label: t('foodEditor.packSize'), value: packSize.error })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  frame: { flex: 1 },
});

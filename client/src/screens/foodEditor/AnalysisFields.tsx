import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FormInput, useInputBinding } from '../../components/form/FormInput';
import { DRY_FOOD_MOISTURE_PERCENT, type NutrientAnalysis } from '../../domain/energy';
import { spacing } from '../../theme/tokens';
import type { FoodForm } from './foodForm';

const NUTRIENT_NAMES: (keyof NutrientAnalysis)[] = [
  'proteinPercent',
  'fatPercent',
  'fiberPercent',
  'ashPercent',
  'moisturePercent',
];

export function AnalysisFields({ form: { control } }: { form: FoodForm }): ReactNode {
  const { t } = useTranslation();
  const setMoisture = useInputBinding(control, 'moisturePercent').inputProps.onChangeText;
  return (
    <Card>
      <View style={styles.grid}>
        {NUTRIENT_NAMES.map((name) => (
          <View key={name} style={styles.cell}>
            <FormInput
              control={control}
              name={name}
              dependentNames={['moisturePercent']}
              label={t(`energy.${name}`)}
              unit={t('units.percent')}
              keyboardType="decimal-pad"
            />
          </View>
        ))}
      </View>
      <Chip
        label={t('energy.assumeDry', { percent: DRY_FOOD_MOISTURE_PERCENT })}
        onPress={() => setMoisture(String(DRY_FOOD_MOISTURE_PERCENT))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});

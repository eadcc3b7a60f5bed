import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RANGE_PRESETS, type RangePreset } from '../../domain/ranges';
import { spacing } from '../../theme/tokens';
import { Chip, ChipRow } from '../Chip';

interface RangeChipsProps {
  /** Undefined selects no chip. */
  value: RangePreset | undefined;
  onChange: (preset: RangePreset) => void;
}

export function RangeChips({ value, onChange }: RangeChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('ranges.title')}>
      <ChipRow>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`ranges.short.${preset}`)}
            accessibleLabel={t(`ranges.long.${preset}`)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.xs } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listLeftoverShortcuts, listPackShortcuts, type AmountShortcut } from '../../domain/amounts';
import type { Food } from '../../domain/schemas';
import { spacing } from '../../theme/tokens';
import { Chip, ChipRow } from '../Chip';
import type { LeftoverTexts } from './useAmountDraft';

interface AmountShortcutsProps {
  food: Food;
  servedGrams: number | undefined;
  leftoverTexts: LeftoverTexts | null;
  onSelect: (input: string | LeftoverTexts) => void;
}

export function AmountShortcuts({ food, servedGrams, leftoverTexts, onSelect }: AmountShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const packShortcuts = listPackShortcuts(food);
  if (servedGrams === undefined && packShortcuts.length === 0) return null;

  function renderShortcut({ name, grams }: AmountShortcut): ReactNode {
    return <Chip key={name} label={t(`amount.${name}`)} onPress={() => onSelect(String(grams))} style={styles.chip} />;
  }

  return (
    <View style={styles.rows}>
      {servedGrams !== undefined && (
        <ChipRow>
          {listLeftoverShortcuts(servedGrams).map(renderShortcut)}
          <Chip
            label={t('amount.leftSome')}
            isSelected={leftoverTexts !== null}
            onPress={() => onSelect(leftoverTexts ?? { served: String(servedGrams), left: '' })}
            style={styles.chip}
          />
        </ChipRow>
      )}
      {packShortcuts.length > 0 && !leftoverTexts && <ChipRow>{packShortcuts.map(renderShortcut)}</ChipRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

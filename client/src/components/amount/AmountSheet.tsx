import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { listLeftoverShortcuts, listPackShortcuts, type AmountShortcut } from '../../domain/amounts';
import { sumKcal } from '../../domain/calories';
import type { Food } from '../../domain/schemas';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chip';
import { FoodThumbnail } from '../FoodThumbnail';
import { FieldError } from '../form/Field';
import { Sheet } from '../Sheet';
import { SheetActions, type Removal } from '../SheetActions';
import { GramsStepper } from './GramsStepper';
import { LeftoverFields } from './LeftoverFields';
import { useAmountDraft } from './useAmountDraft';

interface AmountSheetProps {
  food: Food;
  kcalPer100g: number;
  subtitle: string;
  initialGrams: number | null;
  /** Enables the leftover shortcuts. */
  servedGrams?: number;
  getCaption?: (grams: number) => string;
  saveLabel: string;
  /** Blocks saving, for a reason that concerns `children`. */
  blockingError?: string;
  onSave: (grams: number) => void;
  removal?: Removal;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

export function AmountSheet(props: AmountSheetProps): ReactNode {
  const { food, kcalPer100g, servedGrams, getCaption, blockingError, removal, onClose } = props;
  const { t } = useTranslation();
  const { grams, gramsText, leftoverTexts, error, setInput } = useAmountDraft(props.initialGrams);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isFinished = useRef(false);
  // On a small phone only the fields and Save fit above the keyboard.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const packShortcuts = listPackShortcuts(food);

  // The buttons can still be pressed during the exit animation.
  function finishOnce(applyChange: () => void): void {
    if (isFinished.current) return;
    isFinished.current = true;
    onClose();
    applyChange();
  }

  function saveAmount(): void {
    setHasTriedToSave(true);
    if (grams !== null && !blockingError) finishOnce(() => props.onSave(grams));
  }

  function renderShortcut({ name, grams: shortcutGrams }: AmountShortcut): ReactNode {
    return (
      <Chip
        key={name}
        label={t(`amount.${name}`)}
        onPress={() => setInput(String(shortcutGrams))}
        style={styles.chip}
      />
    );
  }

  return (
    <Sheet title={food.name} subtitle={props.subtitle} leading={<FoodThumbnail food={food} />} onClose={onClose}>
      <GramsStepper
        text={gramsText}
        kcal={sumKcal([{ grams: grams ?? 0, kcalPer100gSnapshot: kcalPer100g }])}
        onChangeText={setInput}
      />
      {leftoverTexts && <LeftoverFields texts={leftoverTexts} onChange={setInput} />}
      <FieldError message={hasTriedToSave || gramsText !== '' || leftoverTexts ? error : undefined} />
      {!isKeyboardVisible && (
        <>
          {servedGrams !== undefined && (
            <ChipRow>
              {listLeftoverShortcuts(servedGrams).map(renderShortcut)}
              <Chip
                label={t('amount.leftSome')}
                isSelected={leftoverTexts !== null}
                onPress={() => setInput(leftoverTexts ?? { served: String(servedGrams), left: '' })}
                style={styles.chip}
              />
            </ChipRow>
          )}
          {packShortcuts.length > 0 && <ChipRow>{packShortcuts.map(renderShortcut)}</ChipRow>}
          {props.children}
          {getCaption && (
            <AppText color="textSecondary" align="center">
              {getCaption(grams ?? 0)}
            </AppText>
          )}
        </>
      )}
      <FieldError message={blockingError} />
      <SheetActions
        saveLabel={props.saveLabel}
        onSave={saveAmount}
        removal={removal && { label: removal.label, onRemove: () => finishOnce(removal.onRemove) }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

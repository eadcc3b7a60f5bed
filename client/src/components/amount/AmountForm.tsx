import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { sumKcal } from '../../domain/calories';
import type { Food } from '../../domain/schemas';
import { keepUnitsWithNumbers } from '../../i18n/lineBreaks';
import { AppText } from '../AppText';
import { FieldError } from '../form/Field';
import { SheetActions, type Removal } from '../sheet/SheetActions';
import { AmountShortcuts } from './AmountShortcuts';
import { GramsStepper } from './GramsStepper';
import { LeftoverFields } from './LeftoverFields';
import { useAmountDraft } from './useAmountDraft';

const TALL_SCREEN_HEIGHT = 840;

export interface AmountFormProps {
  food: Food;
  kcalPer100g: number;
  initialGrams: number | null;
  /** Enables the leftover shortcuts. */
  servedGrams?: number;
  getCaption?: (grams: number) => string;
  saveLabel: string;
  /** Blocks saving, for a reason that concerns `children`. */
  blockingError?: string;
  onSave: (grams: number) => void;
  removal?: Removal;
  onDirtyChange: (isDirty: boolean) => void;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

export function AmountForm(props: AmountFormProps): ReactNode {
  const { food, kcalPer100g, servedGrams, getCaption, blockingError, removal, onClose } = props;
  const { grams, gramsText, leftoverTexts, error, setInput } = useAmountDraft(props.initialGrams, props.onDirtyChange);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isFinished = useRef(false);
  // With the keyboard open, the sheet drops what would push the focused field or Save out of view.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isFieldOnly = useWindowDimensions().height < TALL_SCREEN_HEIGHT && isKeyboardVisible;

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

  return (
    <>
      {!(isFieldOnly && leftoverTexts) && (
        <GramsStepper
          text={gramsText}
          kcal={sumKcal([{ grams: grams ?? 0, kcalPer100gSnapshot: kcalPer100g }])}
          onChangeText={setInput}
          onFocus={() => setInput(gramsText)}
        />
      )}
      {leftoverTexts && <LeftoverFields texts={leftoverTexts} onChange={setInput} />}
      <FieldError message={hasTriedToSave || gramsText !== '' || leftoverTexts ? error : undefined} />
      {!isKeyboardVisible && (
        <AmountShortcuts food={food} servedGrams={servedGrams} leftoverTexts={leftoverTexts} onSelect={setInput} />
      )}
      {!isFieldOnly && props.children}
      {!isKeyboardVisible && getCaption && (
        <AppText color="textSecondary" align="center">
          {keepUnitsWithNumbers(getCaption(grams ?? 0))}
        </AppText>
      )}
      <FieldError message={blockingError} />
      <SheetActions
        saveLabel={props.saveLabel}
        onSave={saveAmount}
        removal={removal && { label: removal.label, onRemove: () => finishOnce(removal.onRemove) }}
      />
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { FoodThumbnail } from '../FoodThumbnail';
import { Sheet } from '../sheet/Sheet';
import { AmountForm, type AmountFormProps } from './AmountForm';

interface AmountSheetProps extends Omit<AmountFormProps, 'onDirtyChange'> {
  subtitle: string;
  /** A field in `children` has an unsaved change. */
  hasOtherChanges?: boolean;
}

/** Key it by what it edits: the grams are read from `initialGrams` only once. */
export function AmountSheet({ subtitle, hasOtherChanges, ...formProps }: AmountSheetProps): ReactNode {
  const { food, onClose } = formProps;
  const [isAmountDirty, setIsAmountDirty] = useState(false);
  return (
    <Sheet
      title={food.name}
      subtitle={subtitle}
      leading={<FoodThumbnail food={food} />}
      hasUnsavedChanges={isAmountDirty || hasOtherChanges}
      onClose={onClose}
    >
      <AmountForm {...formProps} onDirtyChange={setIsAmountDirty} />
    </Sheet>
  );
}

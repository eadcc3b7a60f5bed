import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getEatenGrams } from '../../domain/amounts';
import { GRAMS_RANGE } from '../../domain/limits';
import { createIntegerField, getErrorMessage } from '../form/fieldSchemas';

export interface LeftoverTexts {
  served: string;
  left: string;
}

interface ParsedAmount {
  /** Null while the input is invalid. */
  grams: number | null;
  error?: string;
}

interface AmountDraft extends ParsedAmount {
  gramsText: string;
  /** Null unless the amount is being entered as served minus left. */
  leftoverTexts: LeftoverTexts | null;
  setInput: (input: string | LeftoverTexts) => void;
}

export function useAmountDraft(initialGrams: number | null, onDirtyChange: (isDirty: boolean) => void): AmountDraft {
  const { t } = useTranslation();
  const initialText = String(initialGrams ?? '');
  const [input, setInputState] = useState<string | LeftoverTexts>(initialText);
  const gramsField = createIntegerField(t, GRAMS_RANGE);

  function setInput(nextInput: string | LeftoverTexts): void {
    setInputState(nextInput);
    onDirtyChange(nextInput !== initialText);
  }

  function parseGrams(text: string): ParsedAmount {
    const result = gramsField.safeParse(text);
    return { grams: result.data ?? null, error: getErrorMessage(result) };
  }

  function parseLeftover(texts: LeftoverTexts): ParsedAmount {
    const served = parseGrams(texts.served);
    const left = parseGrams(texts.left.trim() || '0');
    if (served.grams === null) return served;
    if (left.grams === null) return left;
    const grams = getEatenGrams(served.grams, left.grams);
    return { grams, error: grams === null ? t('amount.leftTooHigh') : undefined };
  }

  if (typeof input === 'string') return { ...parseGrams(input), gramsText: input, leftoverTexts: null, setInput };
  const amount = parseLeftover(input);
  return { ...amount, gramsText: String(amount.grams ?? ''), leftoverTexts: input, setInput };
}

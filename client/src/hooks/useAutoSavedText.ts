import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { getErrorMessage } from '../components/form/fieldSchemas';
import { showFailureToast } from '../components/toast';
import { useAppDispatch } from '../store/hooks';
import { flushChanges } from '../store/thunks/storage';
import { useAppStateChange } from './useAppStateChange';

interface AutoSavedText {
  inputProps: { value: string; isInvalid: boolean; onChangeText: (text: string) => void; onBlur: () => void };
  error: string | undefined;
}

/**
 * The state of a field that has no Save button. It saves when editing ends in any way: blur, the keyboard
 * closing, navigation, unmounting or the app leaving the foreground. Saving on each keystroke would store
 * "4" on the way to an invalid "45". Key the component by what it edits, so that a change of subject unmounts it.
 */
export function useAutoSavedText<Value>(
  storedText: string,
  field: z.ZodType<Value, string>,
  onSave: (value: Value) => void,
): AutoSavedText {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<string | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const result = draft === null ? null : field.safeParse(draft);
  const reason = result ? getErrorMessage(result) : undefined;
  const error = isErrorShown ? reason : undefined;

  // Keeps the text as typed, because the field may still have the focus.
  function saveDraft(): void {
    setIsErrorShown(reason !== undefined);
    if (!result?.success) return;
    onSave(result.data);
    void dispatch(flushChanges());
  }

  function commitDraft(): void {
    saveDraft();
    if (reason === undefined) setDraft(null);
  }

  const saveOnKeyboardHide = useEffectEvent(saveDraft);
  const commitOnLeave = useEffectEvent(() => {
    commitDraft();
    if (reason !== undefined) showFailureToast(t('common.notSaved', { reason }));
  });

  useAppStateChange(saveDraft);
  useEffect(() => navigation.addListener('blur', commitOnLeave), [navigation]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', saveOnKeyboardHide);
    return () => {
      subscription.remove();
      commitOnLeave();
    };
  }, []);

  return {
    inputProps: {
      value: draft ?? storedText,
      isInvalid: error !== undefined,
      onChangeText: setDraft,
      onBlur: commitDraft,
    },
    error,
  };
}

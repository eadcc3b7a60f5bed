import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks before the back button, the back swipe or Android's back discards unsaved changes.
 * Returns a function that runs `navigate` without that question, for use after a save or a deletion.
 */
export function useEditorExit(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = () => navigation.goBack()) => {
    // The owner may have left while an image was being saved.
    if (!navigation.isFocused()) return;
    isExitAllowed.current = true;
    navigate();
  };
}

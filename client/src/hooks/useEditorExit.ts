import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';

/**
 * Asks before the back button, the back swipe or Android's back discards unsaved changes.
 * Returns a function that runs `navigate` without that question, for use after a save or a deletion.
 */
export function useEditorExit(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean | null> {
    return dialogs.showDialog({
      title: t('prompts.discardTitle'),
      message: t('prompts.discardMessage'),
      cancelLabel: t('prompts.keepEditing'),
      options: [{ label: t('prompts.discard'), value: true, isDestructive: true }],
    });
  }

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

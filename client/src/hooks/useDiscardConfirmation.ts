import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Returns a function that resolves to whether the owner agrees to lose a form's unsaved changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  return () =>
    confirmAction({
      title: t('prompts.discardTitle'),
      message: t('prompts.discardMessage'),
      confirmLabel: t('prompts.discard'),
      cancelLabel: t('prompts.keepEditing'),
    });
}

import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves to whether the owner confirmed it. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return async ({ title, message, confirmLabel, cancelLabel = t('common.cancel') }) => {
    const choice = await dialogs.showDialog({
      title,
      message,
      cancelLabel,
      options: [{ label: confirmLabel, value: true, isDestructive: true }],
    });
    return choice ?? false;
  };
}

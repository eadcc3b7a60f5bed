import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

/** What a tab shows until a cat exists. `message` says what the tab will show then. */
export function NoCatState({ icon, message }: { icon: IconName; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t('common.firstCatTitle')}
      message={message}
      action={{ label: t('common.addCat'), icon: 'add', onPress: () => navigation.navigate('CatEditor', {}) }}
    />
  );
}

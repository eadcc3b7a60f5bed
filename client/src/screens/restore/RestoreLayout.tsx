import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RestoreLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('restore.screenTitle')} />} footer={footer}>
      {children}
    </Screen>
  );
}

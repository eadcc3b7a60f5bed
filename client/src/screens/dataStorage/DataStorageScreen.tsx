import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { en } from '../../i18n/en';
import { useBackup } from './useBackup';

function TopicRow({ topic, icon }: { topic: keyof typeof en.dataStorage.topics; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconDisc icon={icon} />}
      title={t(`dataStorage.topics.${topic}.title`)}
      subtitle={t(`dataStorage.topics.${topic}.text`)}
    />
  );
}

export function DataStorageScreen(): ReactNode {
  const { t } = useTranslation();
  const [createBackup, isCreating] = useBackup();
  return (
    <Screen
      header={<ScreenHeader title={t('dataStorage.title')} />}
      footer={<Button label={t('backup.create')} icon="archive-outline" isBusy={isCreating} onPress={createBackup} />}
    >
      <ListSection title={t('dataStorage.localTitle')}>
        <TopicRow topic="records" icon="lock-closed-outline" />
        <TopicRow topic="cloud" icon="cloud-offline-outline" />
        <TopicRow topic="files" icon="document-text-outline" />
      </ListSection>
      <ListSection title={t('dataStorage.networkTitle')} footnote={t('dataStorage.networkFootnote')}>
        <TopicRow topic="lookup" icon="barcode-outline" />
        <TopicRow topic="images" icon="image-outline" />
        <TopicRow topic="community" icon="people-outline" />
        <TopicRow topic="sharing" icon="share-social-outline" />
      </ListSection>
    </Screen>
  );
}

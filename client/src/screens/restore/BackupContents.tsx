import type { ReactNode } from 'react';

import { CatAvatar } from '../../components/CatAvatar';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { joinDetails } from '../../components/RowText';
import { sortByOrder } from '../../domain/collections';
import { ALL_DATES } from '../../domain/dates';
import { listRecords } from '../../domain/days';
import type { Cat } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Backup } from '../../store/backup/backupFile';

function CatRow({ cat, backup }: { cat: Cat; backup: Backup }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const records = listRecords(backup.data.days, cat.id, ALL_DATES);
  const photoBase64 = cat.photoUri && backup.images[cat.photoUri];
  const previewUri = photoBase64 ? `data:image/jpeg;base64,${photoBase64}` : null;
  return (
    <ListRow
      leading={<CatAvatar cat={{ ...cat, photoUri: null }} previewUri={previewUri} />}
      title={cat.name}
      subtitle={
        records[0]
          ? t('restore.recordedDays', { count: records.length, date: formatDate(records[0].date, 'medium') })
          : t('restore.noRecords')
      }
    />
  );
}

export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const { cats, foods } = backup.data;
  const foodCount = foods.filter((food) => !food.archived).length;
  const photoCount = Object.keys(backup.images).length;
  return (
    <ListSection title={t('restore.contentsTitle', { date: formatDate(backup.createdDate, 'long') })}>
      {cats.length === 0 && <ListRow leading={<IconDisc icon="paw-outline" />} title={t('restore.noCats')} />}
      {sortByOrder(cats).map((cat) => (
        <CatRow key={cat.id} cat={cat} backup={backup} />
      ))}
      <ListRow
        leading={<IconDisc icon="fish-outline" />}
        title={joinDetails(
          t('settings.foodCount', { count: foodCount }),
          photoCount > 0 && t('restore.photoCount', { count: photoCount }),
        )}
        subtitle={t('restore.otherContents')}
      />
    </ListSection>
  );
}

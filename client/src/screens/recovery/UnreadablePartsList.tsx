import type { ReactNode } from 'react';

import { CatAvatar } from '../../components/CatAvatar';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { sortByOrder } from '../../domain/collections';
import type { YearMonth } from '../../domain/dates';
import { getFirstDate } from '../../domain/months';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { UnreadablePartsError } from '../../store/persistence/errors';

const OTHER_PARTS = [
  { kind: 'settings', icon: 'options-outline' },
  { kind: 'sharing', icon: 'people-outline' },
] as const;

export function UnreadablePartsList({ error }: { error: UnreadablePartsError }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const formatMonth = (month: YearMonth): string => formatDate(getFirstDate(month), 'monthYear');
  const affectedCats = sortByOrder(error.readableData.cats).filter((cat) => error.listMonths(cat.id).length > 0);
  return (
    <ListSection>
      {affectedCats.map((cat) => (
        <ListRow
          key={cat.id}
          leading={<CatAvatar cat={cat} />}
          title={cat.name}
          subtitle={error.listMonths(cat.id).map(formatMonth).join('\n')}
        />
      ))}
      {OTHER_PARTS.filter(({ kind }) => error.hasPart(kind)).map(({ kind, icon }) => (
        <ListRow
          key={kind}
          leading={<IconDisc icon={icon} />}
          title={t(`recovery.parts.${kind}.title`)}
          subtitle={t(`recovery.parts.${kind}.effect`)}
        />
      ))}
    </ListSection>
  );
}

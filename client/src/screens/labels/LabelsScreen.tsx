import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ReorderButtons } from '../../components/ReorderButtons';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Label } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategories, selectTags } from '../../store/selectors';
import { tagMoved } from '../../store/slices/tags';
import { LABEL_ICONS } from './labelKinds';
import { LabelSheet } from './LabelSheet';

/** Manages either the food categories or the meal tags. Only tags have an order. */
export function LabelsScreen({ route }: StackScreenProps<'Labels'>): ReactNode {
  const { kind } = route.params;
  const { t, formatLabel } = useLocalizer();
  const dispatch = useAppDispatch();
  const labels: Label[] = useAppSelector((state) => (kind === 'tags' ? selectTags(state) : selectCategories(state)));
  const [sheet, setSheet] = useState<{ label?: Label } | null>(null);
  const isReorderable = kind === 'tags' && labels.length > 1;

  function renderRow(label: Label, index: number): ReactNode {
    const name = formatLabel(label);
    const reorderButtons = (
      <ReorderButtons
        name={name}
        index={index}
        itemCount={labels.length}
        onMove={(offset) => dispatch(tagMoved({ id: label.id, offset }))}
      />
    );
    return (
      <ListRow
        key={label.id}
        leading={<IconDisc icon={LABEL_ICONS[kind]} />}
        title={name}
        onPress={() => setSheet({ label })}
        trailing={isReorderable && reorderButtons}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`labels.${kind}.title`)} subtitle={t(`labels.${kind}.description`)} />}
      footer={<Button label={t(`labels.${kind}.add`)} icon="add" onPress={() => setSheet({})} />}
    >
      {labels.length === 0 ? (
        <EmptyState
          icon={LABEL_ICONS[kind]}
          title={t(`labels.${kind}.emptyTitle`)}
          message={t(`labels.${kind}.emptyMessage`)}
        />
      ) : (
        <ListSection>{labels.map(renderRow)}</ListSection>
      )}
      {sheet && (
        <LabelSheet
          kind={kind}
          label={sheet.label}
          otherNames={labels.filter(({ id }) => id !== sheet.label?.id).map(formatLabel)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

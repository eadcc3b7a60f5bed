import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CatAvatar } from '../../components/CatAvatar';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ReorderButtons } from '../../components/ReorderButtons';
import { isPaused } from '../../domain/pauses';
import type { Cat } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCats } from '../../store/selectors';
import { catMoved } from '../../store/slices/cats';

export function CatsSection(): ReactNode {
  const { t, formatKcal } = useLocalizer();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cats = useAppSelector(selectCats);
  const [isReordering, setIsReordering] = useState(false);
  const isReorderable = cats.length > 1;

  function describeCat(cat: Cat): string {
    if (isPaused(cat)) return t('settings.paused');
    return cat.targetKcal === null
      ? t('settings.noTarget')
      : t('settings.kcalPerDay', { kcal: formatKcal(cat.targetKcal) });
  }

  const reorderToggle = (
    <Button
      label={t(isReordering ? 'common.done' : 'settings.reorder')}
      variant="text"
      isCompact
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <ListSection title={t('settings.cats')} titleAction={isReorderable && reorderToggle}>
      {cats.map((cat, index) => (
        <ListRow
          key={cat.id}
          leading={<CatAvatar cat={cat} />}
          title={cat.name}
          subtitle={describeCat(cat)}
          onPress={() => navigation.navigate('CatEditor', { catId: cat.id })}
          trailing={
            isReorderable &&
            isReordering && (
              <ReorderButtons
                name={cat.name}
                index={index}
                itemCount={cats.length}
                onMove={(offset) => dispatch(catMoved({ id: cat.id, offset }))}
              />
            )
          }
        />
      ))}
      <ListRow
        leading={<IconDisc icon="add" />}
        title={t('common.addCat')}
        onPress={() => navigation.navigate('CatEditor', {})}
      />
    </ListSection>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';
import { LABEL_ICONS, LABEL_KINDS } from '../labels/labelKinds';

export function FeedingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const foodCount = useAppSelector(selectFoods).filter((food) => !food.archived).length;
  return (
    <ListSection title={t('settings.feeding')}>
      <ListRow
        leading={<IconDisc icon="fish-outline" />}
        title={t('foodPicker.libraryTitle')}
        subtitle={t('settings.foodCount', { count: foodCount })}
        onPress={() => navigation.navigate('FoodPicker', { destination: { kind: 'library' } })}
      />
      {LABEL_KINDS.map((kind) => (
        <ListRow
          key={kind}
          leading={<IconDisc icon={LABEL_ICONS[kind]} />}
          title={t(`labels.${kind}.title`)}
          subtitle={t(`labels.${kind}.description`)}
          onPress={() => navigation.navigate('Labels', { kind })}
        />
      ))}
    </ListSection>
  );
}

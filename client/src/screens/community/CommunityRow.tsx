import type { CommunityFood } from '@mewtrition/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FoodThumbnail } from '../../components/FoodThumbnail';
import { Icon } from '../../components/Icon';
import { joinLabels } from '../../components/RowText';
import { Touchable } from '../../components/Touchable';
import { findFoodByBarcode } from '../../domain/foods';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { ProductThumbnail } from './ProductThumbnail';

export function CommunityRow({ food, rank }: { food: CommunityFood; rank: number }): ReactNode {
  const { barcode, imageUrl } = food;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStackedLayout = useIsStackedLayout();
  const ownFood = useAppSelector((state) => findFoodByBarcode(selectFoods(state), barcode));
  const isAdded = ownFood !== undefined && !ownFood.archived;
  // The backend gives an unknown product its barcode as its name.
  const name = food.name === barcode ? null : food.name;
  const title = name ?? t('community.unnamedFood', { barcode });
  const ownersText = t('community.ownerCount', { count: food.users });
  const daysText = t('community.averageDays', { count: Math.round(food.avgDays) });

  function openFood(): void {
    navigation.navigate('FoodEditor', ownFood ? { foodId: ownFood.id } : { product: { barcode, name, imageUrl } });
  }

  const texts = (
    <>
      <AppText variant="rowTitle" numberOfLines={isStackedLayout ? undefined : 4}>
        {title}
      </AppText>
      <View style={styles.details}>
        <AppText variant="captionStrong" color="primary">
          {ownersText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {daysText}
        </AppText>
      </View>
    </>
  );

  return (
    <Touchable
      label={joinLabels(title, ownersText, daysText, t(isAdded ? 'community.ownFood' : 'community.addFood'))}
      onPress={openFood}
      style={styles.container}
    >
      <View style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.rank}>
          {rank}
        </AppText>
        {ownFood ? <FoodThumbnail food={ownFood} /> : <ProductThumbnail product={food} />}
        <View style={styles.texts}>{!isStackedLayout && texts}</View>
        <Icon name={isAdded ? 'checkmark-circle' : 'add-circle-outline'} size={26} />
      </View>
      {isStackedLayout && texts}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rank: { minWidth: spacing.gutter },
  texts: { flex: 1, marginLeft: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});

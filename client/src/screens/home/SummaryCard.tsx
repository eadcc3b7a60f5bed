import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { joinLabels } from '../../components/RowText';
import { getKcalOverTarget, getKcalUnderTarget, sumGrams, sumKcal } from '../../domain/calories';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectDayRecord } from '../../store/selectors';
import type { CatDay } from '../../store/slices/days';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { CalorieRing } from './CalorieRing';

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactNode {
  return (
    <View accessible aria-label={joinLabels(label, value)} style={useStyles().figure}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="statistic" color={color}>
        {value}
      </AppText>
    </View>
  );
}

export function SummaryCard({ cat, date }: CatDay): ReactNode {
  const { t, formatGrams, formatKcal } = useLocalizer();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const navigation = useNavigation();
  const { entries, targetKcal, untracked } = useAppSelector((state) => selectDayRecord(state, cat, date));
  if (untracked) return null;

  const kcal = sumKcal(entries);
  const totalFood = <Figure label={t('home.totalFood')} value={formatGrams(sumGrams(entries))} />;

  if (targetKcal === null) {
    return (
      <Card>
        <View style={!isStacked && styles.row}>
          <Figure label={t('home.totalCalories')} value={formatKcal(kcal)} color="primary" />
          {totalFood}
        </View>
        <Button
          label={t('home.setTarget')}
          icon="flame-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('CatEditor', { catId: cat.id })}
        />
      </Card>
    );
  }

  const kcalOver = getKcalOverTarget(kcal, targetKcal);
  return (
    <Card style={!isStacked && styles.row}>
      <CalorieRing kcal={kcal} targetKcal={targetKcal} />
      <View style={[styles.figures, !isStacked && styles.figuresBesideRing]}>
        {totalFood}
        <Divider />
        {kcalOver > 0 ? (
          <View style={styles.overTarget}>
            <AppText variant="captionStrong" color="warningText">
              {t('home.overTarget', { kcal: kcalOver })}
            </AppText>
          </View>
        ) : (
          <Figure
            label={t('home.leftForToday')}
            value={formatKcal(getKcalUnderTarget(kcal, targetKcal))}
            color="primary"
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  figures: { gap: spacing.md },
  figuresBesideRing: { flex: 1 },
  figure: { flexGrow: 1 },
  overTarget: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.warningSurface,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getKcalOverTarget, getKcalUnderTarget, getTargetProgress, sumGrams, sumKcal } from '../../domain/calories';
import type { MealEntry } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { joinDetails, joinLabels } from '../RowText';

interface CalorieTotalProps {
  entries: MealEntry[];
  targetKcal: number | null;
  /** Follows the comparison with the target. */
  detail?: string;
}

/** The kcal and grams of a plan or a day, with a bar against the target. */
export function CalorieTotal({ entries, targetKcal, detail }: CalorieTotalProps): ReactNode {
  const { t, formatGrams, formatKcal, formatKcalOfTarget, formatNumber } = useLocalizer();
  const styles = useStyles();
  const kcal = sumKcal(entries);
  const grams = formatGrams(sumGrams(entries));
  const kcalOver = getKcalOverTarget(kcal, targetKcal);

  function describeDifference(): string {
    if (targetKcal === null) return t('plan.noTarget');
    if (kcal === targetKcal) return t('plan.onTarget');
    if (kcalOver > 0) return t('plan.overTarget', { kcal: formatKcal(kcalOver) });
    return t('plan.underTarget', { kcal: formatKcal(getKcalUnderTarget(kcal, targetKcal)) });
  }

  const caption = joinDetails(describeDifference(), detail);
  return (
    <Gradient
      name="panel"
      accessible
      aria-label={joinLabels(formatKcalOfTarget(kcal, targetKcal), grams, caption)}
      style={styles.panel}
    >
      <View style={styles.figures}>
        <AppText variant="title">{formatNumber(kcal)}</AppText>
        <AppText color="textSecondary" style={styles.target}>
          {targetKcal === null ? t('units.kcal') : t('home.ofTarget', { target: formatKcal(targetKcal) })}
        </AppText>
        <AppText variant="rowTitle">{grams}</AppText>
      </View>
      {targetKcal !== null && (
        <View style={styles.track}>
          <Gradient
            name={kcalOver > 0 ? 'overTarget' : 'progress'}
            style={[styles.bar, { width: `${getTargetProgress(kcal, targetKcal) * 100}%` }]}
          />
        </View>
      )}
      <AppText color={kcalOver > 0 ? 'warningText' : 'textSecondary'}>{caption}</AppText>
    </Gradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  target: { flexGrow: 1 },
  track: { borderRadius: 5, overflow: 'hidden', backgroundColor: colors.surface },
  bar: { height: 10, borderRadius: 5 },
}));

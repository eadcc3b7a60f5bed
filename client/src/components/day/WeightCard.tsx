import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { isSameYear } from '../../domain/dates';
import { findPreviousWeight } from '../../domain/days';
import { WEIGHT_KG_RANGE } from '../../domain/limits';
import { useAutoSavedText } from '../../hooks/useAutoSavedText';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDayRecord, selectDays } from '../../store/selectors';
import { weightSaved, type CatDay } from '../../store/slices/days';
import { spacing, typography } from '../../theme/tokens';
import { Card } from '../Card';
import { FieldError } from '../form/Field';
import { createWeightField } from '../form/fieldSchemas';
import { Input } from '../form/Input';
import { IconDisc } from '../IconDisc';
import { RowText } from '../RowText';

/** Key it by cat and date: unmounting saves a typed weight for the cat and date that it was typed for. */
export function WeightCard({ cat, date }: CatDay): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isStacked = useIsStackedLayout();
  const dispatch = useAppDispatch();
  const storedKg = useAppSelector((state) => selectDayRecord(state, cat, date).weightKg);
  const previous = useAppSelector((state) => findPreviousWeight(selectDays(state), cat.id, date), shallowEqual);
  const { inputProps, error } = useAutoSavedText(
    storedKg === null ? '' : localizer.formatWeightValue(storedKg),
    createWeightField(localizer, WEIGHT_KG_RANGE, storedKg),
    (weightKg) => dispatch(weightSaved({ cat, date, weightKg })),
  );

  const previousText =
    previous &&
    t('weight.previous', {
      weight: localizer.formatWeight(previous.weightKg),
      date: localizer.formatDate(previous.date, isSameYear(previous.date, date) ? 'monthDay' : 'medium'),
    });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconDisc icon="scale-outline" />
        <View accessible aria-label={previousText ?? t('weight.noPreviousLabel')} style={styles.texts}>
          <RowText title={t('weight.title')} subtitle={previousText ?? t('weight.noPrevious')} />
        </View>
        <Input
          {...inputProps}
          label={t('weight.title')}
          unit={t(`units.${localizer.weightUnit}`)}
          keyboardType="decimal-pad"
          selectTextOnFocus
          frameStyle={isStacked ? styles.stackedFrame : styles.frame}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, flexDirection: 'row' },
  frame: { width: 108, minHeight: 48 },
  stackedFrame: { width: '100%' },
  input: { fontFamily: typography.statistic.fontFamily, textAlign: 'right' },
});

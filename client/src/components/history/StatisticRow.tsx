import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { joinLabels } from '../RowText';
import type { Statistic } from './statisticTexts';

/** Three large figures fit side by side from this window width. */
const MIN_LARGE_FIGURE_WIDTH = 370;

export function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsStackedLayout();
  const hasLargeFigures = isStacked || width / fontScale >= MIN_LARGE_FIGURE_WIDTH;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {statistics.map(({ value, caption }) => (
        <View
          key={caption}
          accessible
          aria-label={joinLabels(value ?? t('statistics.noValueLabel'), caption)}
          style={!isStacked && styles.column}
        >
          <AppText variant={hasLargeFigures ? 'statistic' : 'rowTitle'} align="center">
            {value ?? t('statistics.noValue')}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { joinLabels } from '../../components/RowText';
import { Touchable } from '../../components/Touchable';
import { getDayKcal } from '../../domain/calories';
import type { DateKey } from '../../domain/dates';
import { getDayStatus, isOverTarget } from '../../domain/dayStatus';
import { getDayOfMonth } from '../../domain/months';
import type { DayRecord } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Localizer } from '../../i18n/localizer';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { MARK_SIZE, OverTargetMark, StatusDisc, WeightMark } from './DayMarks';

const DISC_SIZE = 38;

/** Seven columns must fit at any text size. */
export const MAX_GRID_TEXT_SCALE = 1.3;

function describeRecord(record: DayRecord, { t, formatKcal, formatWeight }: Localizer): string {
  const kcal = getDayKcal(record);
  return joinLabels(
    t(`dayStatuses.${getDayStatus(record)}`),
    kcal !== null && formatKcal(kcal),
    isOverTarget(record) && t('calendar.overTarget'),
    record.weightKg !== null && formatWeight(record.weightKg),
  );
}

interface DayCellProps {
  date: DateKey;
  record: DayRecord | undefined;
  isToday: boolean;
  onOpenDay: (date: DateKey) => void;
}

/** Memoized, so that an edit renders one cell and not the whole month. */
export const DayCell = memo(function DayCell({ date, record, isToday, onOpenDay }: DayCellProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatDate, formatNumber } = localizer;
  const styles = useStyles();
  const status = record ? getDayStatus(record) : 'empty';
  const isOver = record !== undefined && isOverTarget(record);

  function getTextColor(): ColorName {
    if (isToday) return 'onPrimary';
    if (isOver) return 'warningText';
    return status === 'empty' || status === 'untracked' ? 'textSecondary' : 'text';
  }

  return (
    <Touchable
      label={joinLabels(
        formatDate(date, 'weekdayLong'),
        isToday && t('home.today'),
        record && describeRecord(record, localizer),
      )}
      onPress={() => onOpenDay(date)}
      style={styles.cell}
    >
      <StatusDisc status={status} isOverTarget={isOver} size={DISC_SIZE}>
        <View style={isToday && styles.today}>
          <AppText
            variant={status === 'empty' && !isToday ? 'body' : 'label'}
            color={getTextColor()}
            maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
          >
            {formatNumber(getDayOfMonth(date))}
          </AppText>
        </View>
      </StatusDisc>
      <View style={styles.marks}>
        {isOver && <OverTargetMark />}
        {record && record.weightKg !== null && <WeightMark />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 2, paddingTop: spacing.xs },
  // Smaller than the disc, so that today's status stays visible around it.
  today: {
    width: '86%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MARK_SIZE, marginTop: -1 },
}));

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CatAvatar } from '../../components/CatAvatar';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { shiftDate } from '../../domain/dates';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCat, selectToday } from '../../store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { DayEditor } from './DayEditor';
import { DayPreview } from './DayPreview';

export function DayDetailScreen({ navigation, route }: StackScreenProps<'DayDetail'>): ReactNode {
  const { catId, date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const cat = useAppSelector((state) => selectCat(state, catId));
  const today = useAppSelector(selectToday);
  // A memo that is too long cannot be saved, so leaving the day would lose it.
  const [isMemoTooLong, setIsMemoTooLong] = useState(false);
  useEditorExit(isMemoTooLong);
  if (!cat) return null;

  function renderArrow(dayOffset: -1 | 1): ReactNode {
    return (
      <IconButton
        icon={dayOffset < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(dayOffset < 0 ? 'dayDetail.previousDay' : 'dayDetail.nextDay')}
        variant="tinted"
        disabled={isMemoTooLong}
        onPress={() => navigation.setParams({ date: shiftDate(date, dayOffset) })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={cat.name} action={<CatAvatar cat={cat} size={MIN_TOUCH_SIZE} />} />}>
      <Card style={styles.dateRow}>
        {renderArrow(-1)}
        <View accessible role="heading" aria-live="polite" style={styles.date}>
          <AppText variant="section" align="center">
            {date === today ? t('home.today') : formatDate(date, 'weekday')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {formatDate(date, 'long')}
          </AppText>
        </View>
        {renderArrow(1)}
      </Card>
      {date > today ? (
        <DayPreview cat={cat} />
      ) : (
        <DayEditor key={date} cat={cat} date={date} onMemoTooLongChange={setIsMemoTooLong} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  date: { flex: 1 },
});

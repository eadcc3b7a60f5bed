import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CatAvatar } from '../../components/CatAvatar';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { shiftDate } from '../../domain/dates';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCat, selectToday } from '../../store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { DayEditor } from './DayEditor';
import { DayPreview } from './DayPreview';

export function DayDetailScreen({ navigation, route }: StackScreenProps<'DayDetail'>): ReactNode {
  const { catId, date } = route.params;
  const { t, formatDate } = useLocalizer();
  const cat = useAppSelector((state) => selectCat(state, catId));
  const today = useAppSelector(selectToday);
  // A memo that is too long cannot be saved, so leaving the day would lose it.
  const [isMemoTooLong, setIsMemoTooLong] = useState(false);
  useEditorExit(isMemoTooLong);
  if (!cat) return null;

  return (
    <Screen header={<ScreenHeader title={cat.name} action={<CatAvatar cat={cat} size={MIN_TOUCH_SIZE} />} />}>
      <Card style={styles.dateCard}>
        <PeriodStepper
          previousLabel={t('dayDetail.previousDay')}
          nextLabel={t('dayDetail.nextDay')}
          disabled={isMemoTooLong}
          onStep={(offset) => navigation.setParams({ date: shiftDate(date, offset) })}
        >
          <View accessible role="heading">
            <AppText variant="section" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {date === today ? t('home.today') : formatDate(date, 'weekday')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {formatDate(date, 'long')}
            </AppText>
          </View>
        </PeriodStepper>
      </Card>
      {date > today ? (
        <DayPreview cat={cat} date={date} />
      ) : (
        <DayEditor key={date} cat={cat} date={date} onMemoTooLongChange={setIsMemoTooLong} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateCard: { padding: spacing.md },
});

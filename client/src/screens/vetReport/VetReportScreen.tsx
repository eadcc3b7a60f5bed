import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { Field } from '../../components/form/Field';
import { Gradient } from '../../components/Gradient';
import { RangeChips } from '../../components/history/RangeChips';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findRangePreset, getPresetRange } from '../../domain/ranges';
import { useRecordsUntilToday } from '../../hooks/useRecordsUntilToday';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCat, selectToday } from '../../store/selectors';
import { radii, spacing } from '../../theme/tokens';
import { ReportContents } from './ReportContents';
import { ShareReportButton } from './ShareReportButton';

export function VetReportScreen({ route }: StackScreenProps<'VetReport'>): ReactNode {
  const { catId } = route.params;
  const { t } = useTranslation();
  const cat = useAppSelector((state) => selectCat(state, catId));
  const today = useAppSelector(selectToday);
  const [range, setRange] = useState(getPresetRange('quarter', today));
  const records = useRecordsUntilToday(catId, range);
  if (!cat) return null;

  return (
    <Screen
      header={<ScreenHeader title={t('vetReport.title')} subtitle={cat.name} />}
      footer={<ShareReportButton cat={cat} range={range} records={records} />}
    >
      <Gradient name="panel" style={styles.introduction}>
        <IconDisc icon="document-text-outline" background="surface" />
        <AppText style={styles.explanation}>{t('vetReport.explanation', { name: cat.name })}</AppText>
      </Gradient>
      <Field label={t('ranges.title')}>
        <RangeChips
          value={findRangePreset(range, today)}
          onChange={(preset) => setRange(getPresetRange(preset, today))}
        />
      </Field>
      <DateRangeFields range={range} onChange={setRange} />
      <ReportContents records={records} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  explanation: { flex: 1 },
});

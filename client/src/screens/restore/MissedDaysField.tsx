import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeadingRow } from '../../components/HeadingRow';
import { OptionCards } from '../../components/OptionCards';
import { spacing } from '../../theme/tokens';

const CHOICES = ['fillFromPlan', 'markUntracked'] as const;

export type MissedDaysChoice = (typeof CHOICES)[number];

interface MissedDaysFieldProps {
  dayCount: number;
  value: MissedDaysChoice;
  onChange: (value: MissedDaysChoice) => void;
}

export function MissedDaysField({ dayCount, value, onChange }: MissedDaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const title = t('restore.missedDays', { count: dayCount });
  const options = CHOICES.map((choice) => ({
    value: choice,
    label: t(`restore.${choice}`),
    description: t(`restore.${choice}Description`),
  }));
  return (
    <View style={styles.field}>
      <HeadingRow title={title} />
      <OptionCards label={title} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

export function Legend(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={styles.legend} {...props} />;
}

/** `children` is the symbol that `label` explains. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});

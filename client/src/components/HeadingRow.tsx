import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface HeadingRowProps {
  title: string;
  variant?: 'title' | 'section' | 'label';
  /** Shown at the end of the row, or beneath the title when there is no room. */
  children?: ReactNode;
}

export function HeadingRow({ title, variant = 'section', children }: HeadingRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant={variant} role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  title: { flexGrow: 1, flexShrink: 1 },
});

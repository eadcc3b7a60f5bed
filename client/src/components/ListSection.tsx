import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { HeadingRow } from './HeadingRow';

interface ListSectionProps {
  title?: string;
  titleAction?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

/** One card of rows with a divider between them. */
export function ListSection({ title, titleAction, footnote, children }: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && <HeadingRow title={title}>{titleAction}</HeadingRow>}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
});

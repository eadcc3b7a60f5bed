import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { joinLabels, RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** An icon disc, avatar or thumbnail. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress?: () => void;
  /** Controls that replace the chevron. They are siblings of the touchable, so a screen reader reaches each. */
  trailing?: ReactNode;
}

export function ListRow({ leading, title, subtitle, onPress, trailing }: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <RowText title={title} subtitle={subtitle} />
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={joinLabels(title, subtitle)} onPress={onPress} style={styles.content}>
          {content}
          {!trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});

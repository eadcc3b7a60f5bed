import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';

/** The header of every tab: `children` (the cat switcher or a title), then the settings button. */
export function TabHeader({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        variant="raised"
        color="text"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, marginRight: spacing.sm },
});

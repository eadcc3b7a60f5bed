import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CatBowlIllustration } from '../../components/CatBowlIllustration';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { clampToRange } from '../../domain/limits';
import { spacing } from '../../theme/tokens';

/** The height of everything but the illustration, which takes what is left. */
const RESERVED_HEIGHT = 480;
const ILLUSTRATION_SIZE_RANGE = { min: 104, max: 232 };

export function FirstRun(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  return (
    <Screen
      hasTabBar
      header={
        <TabHeader>
          <AppText variant="statistic" color="primary">
            {t('common.appName')}
          </AppText>
        </TabHeader>
      }
    >
      <View style={styles.content}>
        <View style={styles.illustration}>
          <CatBowlIllustration size={clampToRange(height - RESERVED_HEIGHT, ILLUSTRATION_SIZE_RANGE)} />
        </View>
        <AppText variant="title" role="heading" align="center">
          {t('common.firstCatTitle')}
        </AppText>
        <AppText variant="lead" color="textSecondary" align="center" style={styles.message}>
          {t('firstRun.message')}
        </AppText>
        <Button label={t('common.addCat')} icon="add" onPress={() => navigation.navigate('CatEditor', {})} />
        <Button label={t('firstRun.restore')} variant="text" onPress={() => navigation.navigate('Restore')} />
        <View style={styles.privacyNote}>
          <Icon name="lock-closed-outline" size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
            {t('firstRun.privacy')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  message: { marginHorizontal: spacing.md, marginBottom: spacing.lg },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  privacyText: { flexShrink: 1 },
});

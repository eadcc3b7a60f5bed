import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { joinLabels, RowText } from '../../components/RowText';
import { Touchable } from '../../components/Touchable';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useAppSelector } from '../../store/hooks';
import { selectSharing } from '../../store/slices/sharing';
import { radii, spacing } from '../../theme/tokens';

export function SharingBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStackedLayout = useIsStackedLayout();
  const { shareCommunity, pendingDelete } = useAppSelector(selectSharing);
  const title = t(shareCommunity ? 'sharing.bannerOnTitle' : 'sharing.bannerOffTitle');
  const offMessage = t(pendingDelete ? 'sharing.bannerDeleteMessage' : 'sharing.bannerOffMessage');
  const message = shareCommunity ? t('sharing.bannerOnMessage') : offMessage;

  return (
    <Touchable
      label={joinLabels(title, message, t('common.settings'))}
      onPress={() => navigation.navigate('Settings', { isSharingFirst: true })}
    >
      <Gradient name="panel" style={styles.banner}>
        <IconDisc icon={shareCommunity ? 'people-outline' : 'lock-closed-outline'} size={44} background="surface" />
        <RowText title={title} subtitle={message} />
        {isStackedLayout ? (
          <Icon name="chevron-forward" />
        ) : (
          <AppText variant="label" color="primary">
            {t('common.settings')}
          </AppText>
        )}
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});

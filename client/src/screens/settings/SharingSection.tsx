import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { showFailureToast } from '../../components/toast';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSharing, sharingDisabled } from '../../store/slices/sharing';
import { enableSharing, selectDueRequest } from '../../store/thunks/community';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

const PRODUCT_DATA_URL = 'https://world.openpetfoodfacts.org';

const CONSENT_POINTS = [
  { icon: 'barcode-outline', textKey: 'sharing.consentSent' },
  { icon: 'lock-closed-outline', textKey: 'sharing.consentPrivate' },
  { icon: 'trash-outline', textKey: 'sharing.consentDelete' },
] as const;

function SharingSwitch(): ReactNode {
  const { t } = useTranslation();
  const { colors, gradients } = useTheme();
  const dispatch = useAppDispatch();
  const { shareCommunity } = useAppSelector(selectSharing);

  function setSharing(isOn: boolean): void {
    if (isOn) dispatch(enableSharing());
    else dispatch(sharingDisabled());
  }

  return (
    <Switch
      // Unlike View, Switch does not convert aria-label.
      accessibilityLabel={t('sharing.toggle')}
      value={shareCommunity}
      onValueChange={setSharing}
      // The dark theme's primary color is too light behind a white thumb.
      trackColor={{ false: colors.textSecondary, true: gradients.progress[1] }}
      thumbColor={colors.inverseText}
    />
  );
}

function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const dueRequest = useAppSelector(selectDueRequest);
  const { shareCommunity, lastSyncAt } = useAppSelector(selectSharing);
  if (dueRequest === 'delete')
    return <Notice tone="warning" icon="time-outline" message={t('sharing.pendingDelete')} />;
  if (dueRequest === 'submit') return <Notice icon="time-outline" message={t('sharing.pendingSubmit')} />;
  if (!shareCommunity || lastSyncAt === null) return null;
  return <Notice icon="checkmark-circle-outline" message={t('sharing.lastSent', { time: formatTime(lastSyncAt) })} />;
}

export function SharingSection(): ReactNode {
  const { t } = useTranslation();

  function openProductData(): void {
    openURL(PRODUCT_DATA_URL).catch(() => showFailureToast(t('productData.linkFailed', { url: PRODUCT_DATA_URL })));
  }

  return (
    <ListSection title={t('tabs.Community')} footnote={t('productData.licenses')}>
      <View>
        <ListRow
          leading={<IconDisc icon="people-outline" />}
          title={t('sharing.toggle')}
          subtitle={t('sharing.toggleHint')}
          trailing={<SharingSwitch />}
        />
        <View style={styles.consent}>
          <SyncStatus />
          {CONSENT_POINTS.map(({ icon, textKey }) => (
            <View key={textKey} style={styles.point}>
              <Icon name={icon} size={18} color="textSecondary" />
              <AppText color="textSecondary" style={styles.pointText}>
                {t(textKey)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <ListRow
        leading={<IconDisc icon="globe-outline" />}
        title={t('productData.title')}
        subtitle={t('productData.credit')}
        onPress={openProductData}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  consent: { gap: spacing.md, paddingBottom: spacing.lg },
  point: { flexDirection: 'row', gap: spacing.md },
  pointText: { flex: 1 },
});

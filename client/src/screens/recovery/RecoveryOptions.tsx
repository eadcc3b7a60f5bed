import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { NewerFormatError, UnreadablePartsError } from '../../store/persistence/errors';
import { UnreadablePartsList } from './UnreadablePartsList';
import { useRecoveryActions } from './useRecoveryActions';

function getCause(error: unknown): 'newerFormat' | 'partial' | 'unreadable' {
  if (error instanceof NewerFormatError) return 'newerFormat';
  return error instanceof UnreadablePartsError ? 'partial' : 'unreadable';
}

function OtherOptions({ onRetry, onStartOver }: { onRetry?: () => void; onStartOver: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('recovery.otherOptions')}>
      {onRetry && (
        <ListRow leading={<IconDisc icon="refresh-outline" />} title={t('common.tryAgain')} onPress={onRetry} />
      )}
      <ListRow
        leading={<IconDisc icon="folder-open-outline" />}
        title={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        leading={<IconDisc icon="trash-outline" color="error" background="errorSurface" />}
        title={t('recovery.startOver')}
        onPress={onStartOver}
      />
    </ListSection>
  );
}

export function RecoveryOptions({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { retryRead, continueWithRest, startOver, isBusy } = useRecoveryActions(error);
  const cause = getCause(error);
  const isPartial = error instanceof UnreadablePartsError;
  const mainAction = isPartial
    ? { label: t('recovery.continue'), onPress: continueWithRest }
    : { label: t('common.tryAgain'), onPress: retryRead };

  return (
    <View style={[styles.container, { pointerEvents: isBusy ? 'none' : 'auto' }]}>
      <Screen footer={<Button {...mainAction} isBusy={isBusy} />}>
        <EmptyState
          icon={cause === 'newerFormat' ? 'arrow-up-circle-outline' : 'bandage-outline'}
          title={t(`recovery.causes.${cause}.title`)}
          message={t(`recovery.causes.${cause}.message`)}
        />
        {isPartial && <UnreadablePartsList error={error} />}
        {/* Data in a newer format is intact, so nothing that would replace it is offered. */}
        {cause !== 'newerFormat' && (
          <OtherOptions onRetry={isPartial ? retryRead : undefined} onStartOver={startOver} />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });

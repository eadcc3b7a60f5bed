import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { CameraPermission } from '../../services/camera';

interface ReasonProps {
  /** A granted permission means that the camera failed to start. */
  permission: CameraPermission;
  onRestartCamera: () => void;
}

function Reason({ permission, onRestartCamera }: ReasonProps): ReactNode {
  const { t } = useTranslation();
  switch (permission.status) {
    case 'undetermined':
      return (
        <EmptyState
          icon="camera-outline"
          title={t('scanner.requestTitle')}
          message={t('scanner.requestMessage')}
          action={{ label: t('scanner.requestAction'), onPress: permission.requestPermission }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="videocam-off-outline"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
          action={{ label: t('scanner.openSettings'), icon: 'settings-outline', onPress: permission.openSettings }}
        />
      );
    case 'granted':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
          action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRestartCamera }}
        />
      );
  }
}

interface NoCameraStateProps extends ReasonProps {
  onTypeBarcode: () => void;
  onAddManually: () => void;
}

/** Explains why there is no camera preview, and offers the ways to add a food without it. */
export function NoCameraState(props: NoCameraStateProps): ReactNode {
  const { permission, onRestartCamera, onTypeBarcode, onAddManually } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('scanner.typeBarcode')} icon="keypad-outline" variant="tonal" onPress={onTypeBarcode} />
      <Button label={t('foodPicker.addManually')} variant="text" onPress={onAddManually} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('tabs.scan')} />} footer={footer}>
      {permission.status === 'denied' && permission.canAskAgain && (
        <Notice
          icon="camera-outline"
          message={t('scanner.askAgainMessage')}
          action={{ label: t('scanner.askAgain'), onPress: permission.requestPermission }}
        />
      )}
      <Reason permission={permission} onRestartCamera={onRestartCamera} />
    </Screen>
  );
}

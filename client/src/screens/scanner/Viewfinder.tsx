import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { CameraPreviewProps } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { ScanFrame } from './ScanFrame';

// Nothing here scrolls, so the texts have to fit above the frame on a small phone.
const MAX_TEXT_SCALE = 1.4;

interface ViewfinderProps extends Omit<CameraPreviewProps, 'isTorchOn'> {
  onTypeBarcode: () => void;
}

/** The full-screen camera and its controls. It is dark in both themes. */
export function Viewfinder({ onTypeBarcode, ...previewProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && <camera.Preview isTorchOn={isTorchOn} {...previewProps} />}
      <View style={[styles.dimmedArea, styles.top, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="inverseText"
            onPress={() => navigation.goBack()}
            style={styles.control}
          />
          <AppText
            variant="section"
            role="heading"
            color="inverseText"
            align="center"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.title}
          >
            {t('tabs.scan')}
          </AppText>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t('scanner.torch')}
            role="switch"
            aria-checked={isTorchOn}
            color={isTorchOn ? 'inverseSurface' : 'inverseText'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={isTorchOn ? styles.activeControl : styles.control}
          />
        </View>
        <AppText variant="lead" color="inverseText" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('scanner.hint')}
        </AppText>
      </View>
      <ScanFrame />
      <View style={[styles.dimmedArea, styles.bottom, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Button label={t('scanner.typeBarcode')} icon="keypad-outline" variant="tonal" onPress={onTypeBarcode} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.inverseSurface },
  // A basis larger than the padding gives both areas one height, which centers the frame on the camera's image.
  dimmedArea: { flexGrow: 1, flexBasis: '25%', paddingHorizontal: spacing.gutter, backgroundColor: colors.scrim },
  top: { justifyContent: 'space-between', paddingBottom: spacing.gutter },
  bottom: { justifyContent: 'flex-end' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  control: { backgroundColor: colors.inverseSelection },
  activeControl: { backgroundColor: colors.inverseAccent },
}));

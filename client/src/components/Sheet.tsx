import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { RowText } from './RowText';
import { useSheetRegistration } from './SheetHost';

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

// The library's own accessibility labels are in English only; the close button serves screen readers instead.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Opens when it is mounted and closes when it is unmounted. */
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();

  const closeOnBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeOnBackPress);
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, []);

  // onDismiss also fires when the exit animation of an unmounted sheet ends; another sheet may be open by then.
  function closeIfMounted(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onDismiss={closeIfMounted}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View onAccessibilityEscape={onClose} style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            {leading}
            <RowText title={title} subtitle={subtitle} />
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));

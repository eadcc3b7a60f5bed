import { BottomSheetModal, BottomSheetScrollView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { RowText } from '../RowText';
import { SheetBackdrop } from './SheetBackdrop';
import { useSheetRegistration } from './SheetHost';
import { useSheetPresentation } from './useSheetPresentation';

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  /**
   * Rendered in a portal, without the navigation context and one render late. A text input's state must
   * therefore be inside `children`; otherwise the input is briefly reset, which moves the caret and drops keys.
   */
  children: ReactNode;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Opens when it is mounted and closes when it is unmounted. */
export function Sheet({ title, subtitle, leading, hasUnsavedChanges, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const presentationProps = useSheetPresentation(onClose);
  const confirmDiscard = useDiscardConfirmation();
  useSheetRegistration();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  // The backdrop and the back button handler are created once, so they read the latest function from a ref.
  const requestCloseRef = useRef<() => void>(null);
  useImperativeHandle(requestCloseRef, () => requestClose);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => <SheetBackdrop {...backdropProps} requestCloseRef={requestCloseRef} />,
    [],
  );

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestCloseRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      {...presentationProps}
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            {leading}
            <RowText title={title} subtitle={subtitle} />
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={requestClose} />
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

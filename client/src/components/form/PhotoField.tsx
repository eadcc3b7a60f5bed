import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPreviewUri, NO_IMAGE, type ImageDraft } from '../../services/imageDraft';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { showFailureToast } from '../toast';

export const PHOTO_PREVIEW_SIZE = 84;

interface PhotoFieldProps {
  value: ImageDraft;
  onChange: (image: ImageDraft) => void;
  preview: ReactNode;
}

export function PhotoField({ value, onChange, preview }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const hasImage = (value.fileName ?? getPreviewUri(value)) !== null;

  async function pickPhoto(): Promise<void> {
    try {
      const pickedUri = await photoPicker.pickPhoto();
      if (pickedUri !== null) onChange({ ...NO_IMAGE, pickedUri });
    } catch {
      showFailureToast(t('photo.pickFailed'));
    }
  }

  return (
    <View style={styles.row}>
      {preview}
      <View style={styles.actions}>
        <Button
          label={t(hasImage ? 'photo.change' : 'photo.choose')}
          icon="image-outline"
          variant="outline"
          isCompact
          onPress={pickPhoto}
        />
        {hasImage && <Button label={t('photo.remove')} variant="text" isCompact onPress={() => onChange(NO_IMAGE)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  actions: { flex: 1, alignItems: 'flex-start' },
});

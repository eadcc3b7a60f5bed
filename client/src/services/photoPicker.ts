import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoPicker {
  /** Resolves to a temporary URI, or to null when the owner cancels. */
  pickPhoto: () => Promise<string | null>;
}

export const devicePhotoPicker: PhotoPicker = {
  // The system picker runs outside the app, so it needs no photo library permission.
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    return result.assets?.[0]?.uri ?? null;
  },
};

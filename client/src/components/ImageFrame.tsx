import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';

interface ImageFrameProps {
  /** A stored image. */
  fileName: string | null;
  /** An image that is not stored yet. It takes precedence over `fileName`. */
  previewUri?: string | null;
  size: number;
  borderRadius: number;
  backgroundColor: string;
  placeholder: ReactNode;
}

/** The image covers the placeholder, which therefore shows while it loads and when its file is missing. */
export function ImageFrame({ fileName, previewUri, size, placeholder, ...frameStyle }: ImageFrameProps): ReactNode {
  const { imageFiles } = useServices();
  const uri = previewUri ?? (fileName === null ? null : imageFiles.getImageUri(fileName));
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, frameStyle]}>
      {placeholder}
      {uri !== null && <Image source={{ uri }} recyclingKey={uri} contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });

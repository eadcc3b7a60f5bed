import type { ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import type { Cat } from '../domain/schemas';
import { illustrationColors } from '../theme/colors';
import { radii } from '../theme/tokens';
import { CatFace } from './CatFace';
import { ImageFrame } from './ImageFrame';

interface CatAvatarProps {
  cat: Pick<Cat, 'photoUri' | 'furColorIndex'>;
  previewUri?: string | null;
  size?: number;
}

export function CatAvatar({ cat, previewUri, size = 40 }: CatAvatarProps): ReactNode {
  return (
    <ImageFrame
      fileName={cat.photoUri}
      previewUri={previewUri}
      size={size}
      borderRadius={radii.round}
      backgroundColor={illustrationColors.avatarBackground}
      placeholder={
        <Svg width={size * 0.8} height={size * 0.8} viewBox="0 0 100 100">
          <CatFace furColorIndex={cat.furColorIndex} />
        </Svg>
      }
    />
  );
}

import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { furColors, illustrationColors } from '../theme/colors';

/** SVG content for a 100 × 100 view box. */
export function CatFace({ furColorIndex }: { furColorIndex: number }): ReactNode {
  const { fur, features } = furColors[furColorIndex % furColors.length] ?? furColors[0];
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        fill={fur}
        d="M17 46 19 14Q20 8 25 11L42 25Q50 23.5 58 25L75 11Q80 8 81 14L83 46Q88 54 88 62C88 80 71 90 50 90S12 80 12 62Q12 54 17 46Z"
      />
      <Path fill={illustrationColors.innerEar} d="M24 19 36 28.5 23 37ZM76 19 64 28.5 77 37Z" />
      <Path
        fill="none"
        stroke={features}
        strokeWidth={3}
        d="M28 57Q34 50 40 57M60 57Q66 50 72 57M41 73Q46 78 50 71 54 78 59 73"
      />
      <Path fill={illustrationColors.nose} stroke={illustrationColors.nose} strokeWidth={2} d="M46 64H54L50 69Z" />
    </G>
  );
}

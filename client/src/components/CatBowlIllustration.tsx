import type { ReactNode } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { illustrationColors } from '../theme/colors';
import { CatFace } from './CatFace';
import { Gradient } from './Gradient';

const KIBBLE_CENTERS = [66, 80, 94, 108, 122, 135];

export function CatBowlIllustration({ size }: { size: number }): ReactNode {
  return (
    <Gradient name="illustration" aria-hidden style={{ width: size, height: size, borderRadius: size / 2 }}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <G transform="translate(39 22) scale(1.22)">
          <CatFace furColorIndex={0} />
        </G>
        {KIBBLE_CENTERS.map((centerX, index) => (
          <Circle key={centerX} cx={centerX} cy={index % 2 ? 127 : 129} r={8} fill={illustrationColors.kibble} />
        ))}
        <Path
          fill={illustrationColors.bowl}
          d="M54 130H146Q152 130 154 136L162 162Q164 170 156 170H44Q36 170 38 162L46 136Q48 130 54 130Z"
        />
        <G fill={illustrationColors.bowlPaw}>
          <Circle cx={90.5} cy={148} r={2.8} />
          <Circle cx={96.5} cy={142} r={3} />
          <Circle cx={103.5} cy={142} r={3} />
          <Circle cx={109.5} cy={148} r={2.8} />
          <Path d="M100 148C105 148 110 157 106 160Q104 161 100 159.5 96 161 94 160C90 157 95 148 100 148Z" />
        </G>
      </Svg>
    </Gradient>
  );
}

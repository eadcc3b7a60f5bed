import Ionicons from '@expo/vector-icons/Ionicons';
import type { Product } from '@mewtrition/contract';
import type { ReactNode } from 'react';

import { ImageFrame } from '../../components/ImageFrame';
import { foodTileColors } from '../../theme/colors';
import { radii } from '../../theme/tokens';

export const THUMBNAIL_SIZE = 48;

const TILE_COLORS = Object.values(foodTileColors);

/** A product has no category to choose a tile by, so its barcode selects a stable color. */
export function ProductThumbnail({ product }: { product: Product }): ReactNode {
  const { background, icon } = TILE_COLORS[Number(product.barcode) % TILE_COLORS.length] ?? foodTileColors.dry;
  return (
    <ImageFrame
      fileName={null}
      previewUri={product.imageUrl}
      size={THUMBNAIL_SIZE}
      borderRadius={radii.thumbnail}
      backgroundColor={background}
      placeholder={<Ionicons name="paw" size={THUMBNAIL_SIZE / 2} color={icon} />}
    />
  );
}

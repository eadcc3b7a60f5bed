import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { SEEDED_CATEGORY_IDS } from '../domain/initialData';
import type { Food } from '../domain/schemas';
import { foodTileColors } from '../theme/colors';
import { ImageFrame } from './ImageFrame';

const TILE_ICONS = { dry: 'paw', wet: 'fish', treat: 'heart', prescription: 'medkit' } as const;

/** Wet foods are mostly water and stay below this; dry foods are far above it. */
const MIN_DRY_KCAL_PER_100G = 200;

type ThumbnailFood = Partial<Pick<Food, 'imageUri' | 'categoryId' | 'kcalPer100g'>>;

function getTileKind({ categoryId, kcalPer100g = 0 }: ThumbnailFood): keyof typeof TILE_ICONS {
  if (categoryId === SEEDED_CATEGORY_IDS.treat) return 'treat';
  if (categoryId === SEEDED_CATEGORY_IDS.prescription) return 'prescription';
  return kcalPer100g >= MIN_DRY_KCAL_PER_100G ? 'dry' : 'wet';
}

interface FoodThumbnailProps {
  food: ThumbnailFood;
  previewUri?: string | null;
  size?: number;
}

export function FoodThumbnail({ food, previewUri, size = 48 }: FoodThumbnailProps): ReactNode {
  const kind = getTileKind(food);
  return (
    <ImageFrame
      fileName={food.imageUri ?? null}
      previewUri={previewUri}
      size={size}
      borderRadius={size / 4}
      backgroundColor={foodTileColors[kind].background}
      placeholder={<Ionicons name={TILE_ICONS[kind]} size={size / 2} color={foodTileColors[kind].icon} />}
    />
  );
}

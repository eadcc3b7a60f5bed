import type { IconName } from '../../components/Icon';

export const LABEL_KINDS = ['categories', 'tags'] as const;

export type LabelKind = (typeof LABEL_KINDS)[number];

export const LABEL_ICONS: Record<LabelKind, IconName> = { categories: 'pricetag-outline', tags: 'restaurant-outline' };

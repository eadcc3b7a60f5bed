import { z } from 'zod';

import { normalizeBarcode } from './barcode';

export const MAX_SUBMISSION_ITEMS = 1000;
export const MAX_DAYS_USED = 36_500;
export const MAX_PRODUCT_NAME_LENGTH = 80;

/** Accepts any form that `normalizeBarcode` does, and outputs the canonical form. */
export const barcodeSchema = z
  .string()
  .transform(normalizeBarcode)
  .pipe(z.string({ error: 'Expected 8 to 14 digits' }));

export const installIdSchema = z.uuid().toLowerCase();

// A pattern instead of z.url(), whose result depends on the JavaScript engine's URL implementation.
export const imageUrlSchema = z.string().regex(/^https?:\/\/\S+$/, 'Expected an http:// or https:// URL');

/** The response of `GET /v1/product/{barcode}`. */
export const productSchema = z.object({
  barcode: barcodeSchema,
  name: z.string().trim().min(1).transform(truncateProductName),
  imageUrl: imageUrlSchema.nullable(),
});

export const communityFoodSchema = productSchema.extend({
  users: z.int().positive(),
  avgDays: z.number().positive(),
});

/** The response of `GET /v1/community/top`. */
export const communityListSchema = z.array(communityFoodSchema);

const usageItemSchema = z.object({
  barcode: barcodeSchema,
  daysUsed: z.int().min(1).max(MAX_DAYS_USED),
});

/** The request body of `POST /v1/community/submit`. */
export const submissionSchema = z.object({
  installId: installIdSchema,
  items: z.array(usageItemSchema).max(MAX_SUBMISSION_ITEMS),
});

export type Product = z.infer<typeof productSchema>;
export type CommunityFood = z.infer<typeof communityFoodSchema>;
export type UsageItem = z.infer<typeof usageItemSchema>;
export type Submission = z.infer<typeof submissionSchema>;

/** Truncates `name` to `MAX_PRODUCT_NAME_LENGTH` UTF-16 code units without splitting a surrogate pair. */
export function truncateProductName(name: string): string {
  return name
    .slice(0, MAX_PRODUCT_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

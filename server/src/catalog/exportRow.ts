import { parseTypedBarcode, type Product } from '@mewtrition/contract';
import { z } from 'zod';

import { buildProductName } from './productName';

export type SkipReason = 'invalid JSON' | 'invalid barcode' | 'missing name' | 'duplicate barcode';

type ParsedRow = { product: Product } | { skipReason: SkipReason };

const rowSchema = z.looseObject({ code: z.union([z.string(), z.int()]).transform(String) });
const imagesSchema = z.object({ selected: z.object({ front: z.record(z.string(), z.unknown()) }) });
const frontImageSchema = z.object({ rev: z.union([z.string().regex(/^\d+$/), z.int()]) });

/** Converts one line of a Product Opener export. Without `imageBaseUrl` the product has no image. */
export function parseExportRow(line: string, imageBaseUrl: string | undefined): ParsedRow {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { skipReason: 'invalid JSON' };
  }
  const row = rowSchema.safeParse(json).data;
  // The export holds UPC-E codes unexpanded and without a symbol type, like typed text. The app sends them expanded.
  const barcode = row && parseTypedBarcode(row.code);
  if (!barcode) {
    return { skipReason: 'invalid barcode' };
  }
  const name = buildProductName(row);
  if (name === null) {
    return { skipReason: 'missing name' };
  }
  return { product: { barcode, name, imageUrl: imageBaseUrl ? buildImageUrl(row, imageBaseUrl) : null } };
}

function buildImageUrl(row: z.infer<typeof rowSchema>, imageBaseUrl: string): string | null {
  const imagesByLanguage = imagesSchema.safeParse(row.images).data?.selected.front ?? {};
  const images = Object.keys(imagesByLanguage)
    .sort()
    .map((language) => ({ language, revision: frontImageSchema.safeParse(imagesByLanguage[language]).data?.rev }))
    .filter(({ revision }) => revision !== undefined);
  const image = images.find(({ language }) => language === row.lang) ?? images[0];
  if (!image) {
    return null;
  }
  const paddedCode = row.code.replace(/\D/g, '').padStart(13, '0');
  const directory = paddedCode.replace(/^(\d{3})(\d{3})(\d{3})/, '$1/$2/$3/');
  return `${imageBaseUrl}/${directory}/front_${encodeURIComponent(image.language)}.${image.revision}.400.jpg`;
}

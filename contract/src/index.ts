// Node cannot detect the names behind `export *` when the server's ES modules import this CommonJS package.
export {
  barcodeSchema,
  type CommunityFood,
  communityFoodSchema,
  communityListSchema,
  imageUrlSchema,
  installIdSchema,
  MAX_DAYS_USED,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_SUBMISSION_ITEMS,
  type Product,
  productSchema,
  type Submission,
  submissionSchema,
  truncateProductName,
  type UsageItem,
} from './api';
export { expandUpcE, normalizeBarcode, parseScannedBarcode, parseTypedBarcode } from './barcode';

import type { Documents } from '@mewtrition/client/src/services/documents';

export const browserDocuments: Documents = {};

export type Documents = object;

export const deviceDocuments: Documents = {};

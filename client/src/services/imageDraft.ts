/** The image in a form. At most one field is set, and nothing is stored until the form is saved. */
export interface ImageDraft {
  fileName: string | null;
  pickedUri: string | null;
  remoteUrl: string | null;
}

export const NO_IMAGE: ImageDraft = { fileName: null, pickedUri: null, remoteUrl: null };

export function getPreviewUri(draft: ImageDraft): string | null {
  return draft.pickedUri ?? draft.remoteUrl;
}

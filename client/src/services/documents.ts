import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const PRINT_OPTIONS = {
  // A4, in points.
  width: 595,
  height: 842,
  // Only iOS reads this. Android takes its margins from the document's @page rule, which iOS ignores.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Keeps the layout independent of Android's system font size.
  textZoom: 100,
};

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  sizeInBytes: number;
  readText: () => Promise<string>;
  /** Deletes the app's temporary copy of the file. */
  dispose: () => void;
}

/**
 * Each `fileName` includes its extension and may contain the owner's text. The share functions resolve when the
 * share sheet closes: neither platform reports whether the owner saved the file or cancelled.
 */
export interface Documents {
  sharePdf: (document: { fileName: string; html: string }) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Resolves to null when the owner cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

/** The system clears the cache. The app must not: on Android the receiver reads the file after the sheet closes. */
function getShareableFile(fileName: string): File {
  const safeFileName = fileName.replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-').replace(/^[.-]+/, '');
  return new File(Paths.cache, safeFileName);
}

export const deviceDocuments: Documents = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    const file = getShareableFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const file = getShareableFile(fileName);
    // Written as bytes, so that no conversion to a native string can drop a leading byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No type filter: mail and messaging apps change a file's MIME type, which would make a backup unselectable.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    // The copy always has a size, whereas an Android document provider may omit it.
    const copy = new File(assets[0].uri);
    return { sizeInBytes: copy.size, readText: () => copy.text(), dispose: () => copy.delete() };
  },
};

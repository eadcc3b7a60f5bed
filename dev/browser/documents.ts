import type { Documents, PickedFile, TextFile } from '@mewtrition/client/src/services/documents';

async function downloadTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeInBytes: file.size, readText: () => file.text(), dispose: () => undefined } : null);
    });
    input.click();
  });
}

export const browserDocuments: Documents = {
  // A page cannot print to a file, so the preview downloads the HTML that a phone would print.
  sharePdf: ({ fileName, html }) =>
    downloadTextFile({ fileName: fileName.replace(/\.pdf$/, '.html'), mimeType: 'text/html', text: html }),
  shareTextFile: downloadTextFile,
  pickFile,
};

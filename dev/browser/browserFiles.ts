import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/services/files/types';

function downloadText(fileName: string, mimeType: string, text: string): void {
  if (window.preview.isFileWriteFailing) throw new Error(`Injected write failure for "${fileName}"`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads in place of the share sheet. A page cannot write a PDF, so the report downloads as HTML to print. */
export const browserFiles: FileService = {
  shareTextFile: async ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
  sharePdf: async ({ fileName, html }) =>
    downloadText(fileName.replace(/\.pdf$/, '.html'), 'text/html', html),

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },

  // Downloads belong to the browser, so there is no cache to clear.
  deleteCachedFiles: async () => undefined,
};

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker write to their own cache directories. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Android's WebView otherwise follows the system font size, which would overflow fixed pages. */
const PRINT_TEXT_ZOOM_PCT = 100;

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

function shareFile(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export const deviceFiles: FileService = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    // As bytes, so that no native string conversion can drop a leading byte-order mark.
    file.write(new TextEncoder().encode(text));
    await shareFile(file, mimeType);
  },

  async sharePdf({ fileName, html, widthPoints, heightPoints }) {
    // Both platforms print with no margins by default; the document draws its own.
    const { uri } = await printToFileAsync({
      html,
      width: widthPoints,
      height: heightPoints,
      textZoom: PRINT_TEXT_ZOOM_PCT,
    });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, 'application/pdf');
  },

  async pickFile() {
    // No type filter: mail and cloud apps often report JSON as application/octet-stream.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

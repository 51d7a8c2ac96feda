export type TextFile = { fileName: string; mimeType: 'text/csv' | 'application/json'; text: string };

export type PdfDocument = { fileName: string; html: string; widthPoints: number; heightPoints: number };

/** The size is known before the content is read, so an oversized file is refused at once. */
export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type FileService = {
  /** Writes the file to the export directory and opens the system's share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes every exported file, and every copy of a picked file, from the cache. */
  deleteCachedFiles(): Promise<void>;
};

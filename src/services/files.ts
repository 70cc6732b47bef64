export interface LocalFile {
  uri: string;
  name: string;
  /** Known before the content is read, so that a caller can refuse a large file. */
  sizeBytes: number;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface OutgoingPdf {
  name: string;
  html: string;
}

export interface Files {
  /** Offers every file type, because providers label CSV files inconsistently. Resolves to undefined on cancel. */
  pickDocument: () => Promise<LocalFile | undefined>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Resolves when the share sheet closes. Neither platform reports whether the user saved the file. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Prints `html` on A4 pages and shares the result. `html` must declare `@page { margin: 36pt }` for Android. */
  sharePdf: (pdf: OutgoingPdf) => Promise<void>;
  /** Deletes the cached copies of picked documents, picked photos and shared files. */
  deleteTemporaryFiles: () => void;
}

import type { Files, LocalFile, OutgoingFile, OutgoingPdf } from '../../src/services/files';

export interface FakeFiles extends Files {
  sharedFiles: OutgoingFile[];
  sharedPdfs: OutgoingPdf[];
  /** Makes a file readable, as when another app hands one over. */
  addFile: (name: string, content: string | Uint8Array) => LocalFile;
  /** Sets what the user picks next. With nothing queued, the user cancels. */
  queueDocument: (name: string, content: string | Uint8Array) => void;
}

interface FileEntry {
  file: LocalFile;
  bytes: Uint8Array;
}

export function createFakeFiles(): FakeFiles {
  const entriesByUri = new Map<string, FileEntry>();
  const queuedDocuments: LocalFile[] = [];
  const sharedFiles: OutgoingFile[] = [];
  const sharedPdfs: OutgoingPdf[] = [];

  function addFile(name: string, content: string | Uint8Array): LocalFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const file = { uri: `file:///cache/${entriesByUri.size}/${name}`, name, sizeBytes: bytes.length };
    entriesByUri.set(file.uri, { file, bytes });
    return file;
  }

  function getEntry(uri: string): FileEntry {
    const entry = entriesByUri.get(uri);
    if (!entry) throw new Error(`No file exists at "${uri}".`);
    return entry;
  }

  return {
    pickDocument: () => Promise.resolve(queuedDocuments.shift()),
    getFileInfo: (uri) => getEntry(uri).file,
    readBytes: (uri) => new Promise((resolve) => resolve(getEntry(uri).bytes)),
    shareFile: (file) => {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    sharePdf: (pdf) => {
      sharedPdfs.push(pdf);
      return Promise.resolve();
    },
    deleteTemporaryFiles: () => entriesByUri.clear(),

    sharedFiles,
    sharedPdfs,
    addFile,
    queueDocument: (name, content) => void queuedDocuments.push(addFile(name, content)),
  };
}

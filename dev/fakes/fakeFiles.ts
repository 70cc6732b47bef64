import type { Files, LocalFile, OutgoingFile, OutgoingPdf } from '@/services/files';

export interface FakeFiles extends Files {
  sharedFiles: OutgoingFile[];
  sharedPdfs: OutgoingPdf[];
  /** Makes a file readable, as when another app hands one over. */
  addFile: (name: string, content: string | Uint8Array) => LocalFile;
  /** Sets what the user picks next. With nothing queued, the user cancels. */
  queueDocument: (name: string, content: string | Uint8Array) => void;
}

export function createFakeFiles(): FakeFiles {
  const bytesByUri = new Map<string, Uint8Array>();
  const queuedDocuments: LocalFile[] = [];
  const sharedFiles: OutgoingFile[] = [];
  const sharedPdfs: OutgoingPdf[] = [];

  function addFile(name: string, content: string | Uint8Array): LocalFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const file = { uri: `file:///cache/${bytesByUri.size}/${name}`, name, sizeBytes: bytes.length };
    bytesByUri.set(file.uri, bytes);
    return file;
  }

  function getBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at "${uri}".`);
    return bytes;
  }

  return {
    pickDocument: () => Promise.resolve(queuedDocuments.shift()),
    readBytes: (uri) => new Promise((resolve) => resolve(getBytes(uri))),
    shareFile: (file) => {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    sharePdf: (pdf) => {
      sharedPdfs.push(pdf);
      return Promise.resolve();
    },
    deleteTemporaryFiles: () => bytesByUri.clear(),

    sharedFiles,
    sharedPdfs,
    addFile,
    queueDocument: (name, content) => void queuedDocuments.push(addFile(name, content)),
  };
}

import type { LocalFile, OutgoingFile } from '@/services/files';
import type { FakeFiles } from '../fakes/fakeFiles';
import type { FakeMediaStore } from '../fakes/fakeMediaStore';
import type { FakePhotos } from '../fakes/fakePhotos';

async function chooseFile(files: FakeFiles, acceptedTypes: string): Promise<LocalFile | undefined> {
  const file = await new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: acceptedTypes });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
  return file && files.addFile(file.name, new Uint8Array(await file.arrayBuffer()));
}

function createObjectUrl(content: string | Uint8Array, mimeType?: string): string {
  const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
  return URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
}

function downloadFile({ name, mimeType, content }: OutgoingFile): void {
  Object.assign(document.createElement('a'), { href: createObjectUrl(content, mimeType), download: name }).click();
}

/** Opens the file chooser when no document is queued, and downloads what the app shares. */
export function createBrowserFiles(files: FakeFiles): FakeFiles {
  return {
    ...files,
    pickDocument: async () => (await files.pickDocument()) ?? chooseFile(files, ''),
    shareFile: (file) => {
      downloadFile(file);
      return files.shareFile(file);
    },
    // A page cannot render a PDF, so the preview downloads the HTML that the phone would print.
    sharePdf: (pdf) => {
      downloadFile({ name: `${pdf.name}.html`, mimeType: 'text/html', content: pdf.html });
      return files.sharePdf(pdf);
    },
  };
}

/** Opens the file chooser when no photo is queued. */
export function createBrowserPhotos(photos: FakePhotos, files: FakeFiles): FakePhotos {
  return {
    ...photos,
    pickPhoto: async (source) => {
      const queuedResult = await photos.pickPhoto(source);
      if (queuedResult.status !== 'cancelled') return queuedResult;
      const file = await chooseFile(files, 'image/*');
      if (file) photos.queuePhoto(await files.readBytes(file.uri));
      return photos.pickPhoto(source);
    },
  };
}

/** Returns display URIs that the browser can load. */
export function createBrowserMediaStore(mediaStore: FakeMediaStore): FakeMediaStore {
  return {
    ...mediaStore,
    getDisplayUri: async (path) => {
      const bytes = await mediaStore.getFile(path);
      return bytes && createObjectUrl(bytes);
    },
  };
}

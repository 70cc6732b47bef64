import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files, LocalFile, OutgoingFile } from '../files';
import { sanitizeFileName } from './fileName';

export const SHARED_DIRECTORY_NAME = 'Shared';
/** The others are the cache directories of the Expo modules with those names. */
const TEMPORARY_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const PAGE_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };
/** Without it, Android's WebView applies the phone's font scale to the page. */
const TEXT_ZOOM_PERCENT = 100;

function getFileInfo(uri: string): LocalFile {
  const file = new File(uri);
  if (!file.exists) throw new Error('No readable file exists at `uri`.');
  return { uri, name: file.name, sizeBytes: file.size };
}

// The file outlives the share sheet: on Android the receiving app can read it after the sheet has closed.
async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const deviceFiles: Files = {
  pickDocument: async () => {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    // The cached copy has a generated name, and a provider may omit `asset.size`.
    return asset && { ...getFileInfo(asset.uri), name: asset.name };
  },
  readBytes: async (uri) => new File(uri).bytes(),
  shareFile,
  sharePdf: async ({ name, html }) => {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: PAGE_MARGIN_POINTS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    await shareFile({ name, mimeType: 'application/pdf', content: await new File(uri).bytes() });
  },
  deleteTemporaryFiles: () => {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};

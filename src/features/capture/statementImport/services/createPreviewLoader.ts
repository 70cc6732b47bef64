import {
  AmbiguityError,
  assertStatementSize,
  findTable,
  getLayoutKey,
  previewImport,
  readStatementFile,
  type ImportPreview,
  type Sheet,
  type StatementSettings,
  type Table,
} from '@safi/core/capture';
import { scaleProgress, type ProgressListener } from '@safi/core/primitives';

import type { Files, LocalFile } from '@/services/files';
import { convertReadingError, DECODING_PROGRESS_RATIO, type Answers, type Interruption } from './readingResult';
import type { RememberedLayout } from './rememberedLayouts';

interface PreviewRequest extends Answers {
  target: ImportPreview['target'];
  layouts: readonly RememberedLayout[];
  onProgress?: ProgressListener;
}

export interface ReadyResult {
  status: 'ready';
  table: Table;
  preview: ImportPreview;
  /** The answers, over the settings remembered for the layout. */
  settings: StatementSettings;
}

interface DecodedFile extends Pick<StatementSettings, 'encoding'> {
  sheets: Sheet[];
}

/** A remembered encoding applies only to a file that is not valid UTF-8. */
async function decodeFile(
  bytes: Uint8Array,
  { settings, password, layouts, onProgress }: PreviewRequest,
): Promise<DecodedFile> {
  async function readWithEncoding(encoding: DecodedFile['encoding']): Promise<DecodedFile> {
    const options = { encoding, password, onProgress: scaleProgress(onProgress, 0, DECODING_PROGRESS_RATIO) };
    return { encoding, sheets: await readStatementFile(bytes, options) };
  }
  try {
    return await readWithEncoding(settings.encoding);
  } catch (error) {
    const rememberedEncoding = layouts.find((layout) => layout.settings.encoding)?.settings.encoding;
    if (error instanceof AmbiguityError && rememberedEncoding) return readWithEncoding(rememberedEncoding);
    throw error;
  }
}

/** Returns a function that previews `file`. It reads the file again only when the encoding changes. */
export function createPreviewLoader(
  files: Pick<Files, 'readBytes'>,
  file: LocalFile,
): (request: PreviewRequest) => Promise<ReadyResult | Interruption> {
  let decodedFile: DecodedFile | undefined;

  return async (request) => {
    const { target, settings: answers, onProgress } = request;
    const layouts = request.layouts.filter(({ walletId }) => walletId === target.wallet.id);
    let table: Table | undefined;
    try {
      assertStatementSize(file.sizeBytes);
      if (answers.encoding && answers.encoding !== decodedFile?.encoding) decodedFile = undefined;
      decodedFile ??= await decodeFile(await files.readBytes(file.uri), { ...request, layouts });
      table = findTable(decodedFile.sheets, answers.sheetName);
      const layoutKey = getLayoutKey(table);
      const remembered = layouts.find((layout) => layout.layoutKey === layoutKey)?.settings;
      const settings = { ...remembered, ...answers, encoding: decodedFile.encoding };
      const preview = await previewImport(
        table,
        target,
        settings,
        scaleProgress(onProgress, DECODING_PROGRESS_RATIO, 1),
      );
      return { status: 'ready', table, preview, settings };
    } catch (error) {
      return convertReadingError(error, table);
    }
  };
}

import { assertStatementSize, isAppExportFile } from '@safi/core/capture';
import { useEffect, useState } from 'react';

import { reportError } from '@/diagnostics';
import type { Files, LocalFile } from '@/services/files';
import { useServices } from '@/services/services';

/** A file that cannot be read continues as a statement, whose stages show the cause. */
async function detectAppExport(files: Files, { uri, sizeBytes }: LocalFile): Promise<boolean> {
  try {
    assertStatementSize(sizeBytes);
    return await isAppExportFile(await files.readBytes(uri));
  } catch (error) {
    reportError('detectAppExport', error);
    return false;
  }
}

/** Returns undefined while the first rows of `file` are read. `file` must not change. */
export function useIsAppExport(file: LocalFile): boolean | undefined {
  const { files } = useServices();
  const [isAppExport, setIsAppExport] = useState<boolean>();
  useEffect(() => {
    void detectAppExport(files, file).then(setIsAppExport);
  }, [files, file]);
  return isAppExport;
}

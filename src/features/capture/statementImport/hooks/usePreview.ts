import type { Wallet } from '@safi/core/records';
import { useState } from 'react';

import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { createPreviewLoader, type ReadyResult } from '../services/createPreviewLoader';
import { rememberedLayouts } from '../services/rememberedLayouts';
import { useFileReading, type FileReading } from './useFileReading';

/** Previews `file` as a statement of `wallet`. Neither may change. */
export function usePreview(file: LocalFile, wallet: Wallet): FileReading<ReadyResult> {
  const { clock, files, storage } = useServices();
  const { userId } = useRecordStore();
  const data = usePersonalAccountData();
  const [loadPreview] = useState(() => createPreviewLoader(files, file));
  return useFileReading<ReadyResult>(async (answers, onProgress) => {
    const layouts = await rememberedLayouts.readValue(storage, userId);
    return loadPreview({ ...answers, target: { data, wallet, now: clock.getNow() }, layouts, onProgress });
  });
}

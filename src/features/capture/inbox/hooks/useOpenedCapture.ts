import { findInPartitions, type Capture } from '@safi/core/records';
import { useState } from 'react';

import { usePersonalAccountData } from '@/storage';

/** Returns the capture as it was on mount, so that a screen keeps its content while it closes after a save. */
export function useOpenedCapture(captureId: string): Capture | undefined {
  const { captures } = usePersonalAccountData();
  const [capture] = useState(() => findInPartitions(captures, captureId));
  return capture;
}

import { useLocalValue } from '@/preferences';
import { useRecordStore } from '@/storage';
import { captureChoices, type CaptureChoices } from '../captureChoices';

interface CaptureChoicesState {
  choices: CaptureChoices;
  isLoaded: boolean;
  /** A function receives the latest choices. */
  saveChoices: (
    changes: Partial<CaptureChoices> | ((choices: CaptureChoices) => Partial<CaptureChoices>),
  ) => Promise<void>;
}

export function useCaptureChoices(): CaptureChoicesState {
  const { value, isLoaded, updateValue } = useLocalValue(captureChoices, useRecordStore().userId);
  return {
    choices: value,
    isLoaded,
    saveChoices: (changes) =>
      updateValue((choices) => ({ ...choices, ...(typeof changes === 'function' ? changes(choices) : changes) })),
  };
}

import type { PermissionControl, PermissionStatus } from '@/services/permission';

export interface FakePermission extends PermissionControl {
  /** Acts as the system settings do. */
  setPermission: (status: PermissionStatus) => void;
  /** Sets what the user answers at the system prompt. */
  setPromptAnswer: (status: 'granted' | 'denied') => void;
  isGranted: () => boolean;
}

/** Starts `undetermined`, and the prompt grants it. */
export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';
  return {
    getPermission: () => Promise.resolve(status),
    requestPermission: () => {
      if (status === 'undetermined') status = promptAnswer;
      return Promise.resolve(status === 'granted');
    },
    setPermission: (nextStatus) => {
      status = nextStatus;
    },
    setPromptAnswer: (answer) => {
      promptAnswer = answer;
    },
    isGranted: () => status === 'granted',
  };
}

import type { PermissionControl } from '../permission';

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Ignores the `status` of Expo's response, which Android can set to `denied` before any prompt. */
export function createPermissionControl(getResponse: PermissionCall, showPrompt: PermissionCall): PermissionControl {
  return {
    getPermission: async () => {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => (await showPrompt()).granted,
  };
}

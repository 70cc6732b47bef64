import type { captureSetup } from '@/i18n/en/captureSetup';
import type { DeviceInfo } from '@/services/deviceInfo';

/** `phone` hands a text to the native queue; `url` posts it to the intake URL. */
export type CaptureMethod = 'phone' | 'url';
export type AutomationStepId = keyof typeof captureSetup.steps;

type OperatingSystem = Pick<DeviceInfo, 'platform' | 'osVersion'>;

const FIRST_IOS_WITH_UNATTENDED_TRIGGERS = 17;
/** This version moves triggers into the shortcut editor, and adds the Notification trigger. */
const FIRST_IOS_WITH_EDITOR_TRIGGERS = 27;

export const IOS_NOTIFICATION_STEPS: AutomationStepId[] = [
  'newShortcut',
  'chooseNotification',
  'addIntent',
  'passNotification',
];

function isIosAtLeast({ platform, osVersion }: OperatingSystem, majorVersion: number): boolean {
  return platform === 'ios' && Number.parseInt(osVersion, 10) >= majorVersion;
}

export function hasEditorTriggers(system: OperatingSystem): boolean {
  return isIosAtLeast(system, FIRST_IOS_WITH_EDITOR_TRIGGERS);
}

export function needsConfirmationPerText(system: OperatingSystem): boolean {
  return system.platform === 'ios' && !isIosAtLeast(system, FIRST_IOS_WITH_UNATTENDED_TRIGGERS);
}

/** Returns the steps that the user takes in another app. Android needs them only for the `url` method. */
export function listAutomationSteps(system: OperatingSystem, method: CaptureMethod): AutomationStepId[] {
  if (system.platform === 'android') return ['openAutomationApp', 'chooseSmsTrigger', 'addHttpAction', 'fillBody'];
  const firstStep = hasEditorTriggers(system) ? 'newShortcut' : 'openAutomation';
  return method === 'phone'
    ? [firstStep, 'chooseMessage', 'addIntent', 'passMessage']
    : [firstStep, 'chooseMessage', 'addUrlAction', 'fillBody', 'showResponse'];
}

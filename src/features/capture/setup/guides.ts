import type { captureSetup } from '@/i18n/en/captureSetup';
import type { DeviceInfo } from '@/services/deviceInfo';

/** `phone` hands a text to the native queue, and `applePay` a tap; `url` posts a text to the intake URL. */
export type CaptureMethod = 'phone' | 'applePay' | 'url';
export type AutomationStepId = keyof typeof captureSetup.steps;

type OperatingSystem = Pick<DeviceInfo, 'platform' | 'osVersion'>;

const FIRST_IOS_WITH_UNATTENDED_TRIGGERS = 17;
const FIRST_IOS_WITH_FIND_MESSAGES = 26;
/** This version moves triggers into the shortcut editor, and adds the Notification trigger. */
const FIRST_IOS_WITH_EDITOR_TRIGGERS = 27;

const IOS_STEPS: Record<CaptureMethod, [trigger: AutomationStepId, ...actions: AutomationStepId[]]> = {
  phone: ['chooseEveryMessage', 'addIntent', 'passMessage'],
  applePay: ['chooseWallet', 'addApplePayIntent', 'passPayment'],
  url: ['chooseMessage', 'addUrlAction', 'fillBody', 'showResponse'],
};

export const IOS_NOTIFICATION_STEPS: AutomationStepId[] = [
  'newShortcut',
  'chooseNotification',
  'addIntent',
  'passNotification',
];

export const PAST_TEXT_STEPS: AutomationStepId[] = ['findMessages', 'repeatMessages', 'passPastText', 'runShortcut'];

/** Banks there notify in their apps, and rarely text about a payment. */
const BANK_PUSH_COUNTRIES = new Set('AT AU BE CA CH DE DK ES FI FR GB IE IT LU NL NO NZ PT SE US'.split(' '));

export function isBankPushCountry(country: string): boolean {
  return BANK_PUSH_COUNTRIES.has(country);
}

function isIosAtLeast({ platform, osVersion }: OperatingSystem, majorVersion: number): boolean {
  return platform === 'ios' && Number.parseInt(osVersion, 10) >= majorVersion;
}

export function hasEditorTriggers(system: OperatingSystem): boolean {
  return isIosAtLeast(system, FIRST_IOS_WITH_EDITOR_TRIGGERS);
}

function hasWalletTrigger(system: OperatingSystem): boolean {
  return isIosAtLeast(system, FIRST_IOS_WITH_UNATTENDED_TRIGGERS);
}

export function hasFindMessages(system: OperatingSystem): boolean {
  return isIosAtLeast(system, FIRST_IOS_WITH_FIND_MESSAGES);
}

/** Returns the methods that the phone has, the recommended one first. */
export function listCaptureMethods(
  system: OperatingSystem,
  country: string,
  canReadTexts: boolean,
): [CaptureMethod, ...CaptureMethod[]] {
  if (!hasWalletTrigger(system)) return system.platform === 'ios' || canReadTexts ? ['phone', 'url'] : ['url'];
  return isBankPushCountry(country) ? ['applePay', 'phone', 'url'] : ['phone', 'applePay', 'url'];
}

export function needsConfirmationPerText(system: OperatingSystem): boolean {
  return system.platform === 'ios' && !isIosAtLeast(system, FIRST_IOS_WITH_UNATTENDED_TRIGGERS);
}

/** Returns the steps that the user takes in another app. Android needs them only for the `url` method. */
export function listAutomationSteps(system: OperatingSystem, method: CaptureMethod): AutomationStepId[] {
  if (system.platform === 'android') return ['openAutomationApp', 'chooseSmsTrigger', 'addHttpAction', 'fillBody'];
  const [triggerStep, ...actionSteps] = IOS_STEPS[method];
  return hasEditorTriggers(system)
    ? ['newShortcut', triggerStep, ...actionSteps]
    : ['openAutomation', triggerStep, 'createShortcut', ...actionSteps];
}

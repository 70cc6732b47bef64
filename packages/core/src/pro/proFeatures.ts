import type { Instant } from '../calendar';
import type { AccountData } from '../records';

/** Every paid feature. Each gate names one of them. */
export const PRO_FEATURES = [
  'unlimitedCapture',
  'assetWallets',
  'advancedInsights',
  'askChat',
  'coach',
  'aiParsing',
  'incomeSplit',
  'proWidgets',
  'sharedLedger',
  'multiDeviceSync',
  'receipts',
  'warrantyReminders',
  'trips',
  'driveBackup',
  'csvExport',
  'pdfStatements',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** True while the server-written entitlement is Pro and unexpired. */
export function hasPro({ entitlement }: Pick<AccountData, 'entitlement'>, now: Instant): boolean {
  return entitlement?.plan === 'pro' && (entitlement.proExpiresAt ?? 0) > now;
}

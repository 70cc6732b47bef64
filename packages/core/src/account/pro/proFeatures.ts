/** Every paid feature, under the benefit that the purchase screen lists for it. Each gate names one feature. */
const FEATURES_BY_BENEFIT = {
  capture: ['unlimitedCapture', 'aiParsing'],
  assets: ['assetWallets'],
  insights: ['advancedInsights', 'askChat', 'coach', 'forecast', 'incomeSplit', 'proWidgets'],
  sharing: ['sharedLedger', 'multiDeviceSync'],
  records: ['receipts', 'warrantyReminders', 'trips', 'driveBackup', 'csvExport', 'pdfStatements'],
} as const;

export type ProBenefit = keyof typeof FEATURES_BY_BENEFIT;
export type ProFeature = (typeof FEATURES_BY_BENEFIT)[ProBenefit][number];

const PRO_BENEFITS = Object.keys(FEATURES_BY_BENEFIT) as ProBenefit[];

/** Returns every benefit, starting with the one that contains `leadingFeature`. */
export function listProBenefits(leadingFeature?: ProFeature): ProBenefit[] {
  const isLeading = (benefit: ProBenefit): boolean =>
    FEATURES_BY_BENEFIT[benefit].some((feature) => feature === leadingFeature);
  return [...PRO_BENEFITS.filter(isLeading), ...PRO_BENEFITS.filter((benefit) => !isLeading(benefit))];
}

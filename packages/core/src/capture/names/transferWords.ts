/** Words that describe a transfer or its network and name nobody, as `normalizeForSearch` returns them. */
export const TRANSFER_WORDS: ReadonlySet<string> = new Set([
  ...['transfer', 'trf', 'remittance', 'payment', 'fund', 'funds', 'money', 'credit', 'debit', 'deposit', 'service'],
  ...['incoming', 'outgoing', 'inward', 'outward', 'instant', 'local', 'domestic', 'internal', 'external'],
  ...['online', 'internet', 'mobile', 'banking', 'telegraphic', 'telex', 'wire', 'swift', 'ach', 'sepa', 'faster'],
  ...['ipn', 'instapay', 'cliq', 'wamd', 'fawri', 'fawran', 'aani', 'sarie', 'zelle'],
  ...['تحويل', 'حواله', 'اموال', 'ماليه', 'صادر', 'صادره', 'وارد', 'وارده', 'لحظي', 'فوريه', 'محليه', 'داخليه'],
]);

/** Android packages whose notifications are written by people. */
export const MESSAGING_PACKAGES: ReadonlySet<string> = new Set([
  'com.whatsapp',
  'com.whatsapp.w4b',
  'org.telegram.messenger',
  'com.facebook.orca',
  'com.facebook.katana',
  'com.instagram.android',
  'org.thoughtcrime.securesms',
  'com.viber.voip',
  'com.snapchat.android',
  'com.discord',
  'com.Slack',
  'com.imo.android.imoim',
]);

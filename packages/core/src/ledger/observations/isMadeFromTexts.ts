import { isDerivedId, type AccountData, type Draft, type Wallet } from '@safi/core/records';

/** False for a wallet that the user typed. The one typed in onboarding has a derived id too, and opens with the profile. */
export function isMadeFromTexts({ profile }: Pick<AccountData, 'profile'>, wallet: Draft<Wallet>): boolean {
  return isDerivedId(wallet.id) && wallet.openingBalanceAt !== profile.createdAt;
}

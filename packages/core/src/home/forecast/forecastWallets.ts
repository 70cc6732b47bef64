import type { LocalDate } from '@safi/core/calendar';
import {
  convertOnDate,
  findObservation,
  getWalletBalance,
  isCreditWallet,
  listPaymentWallets,
} from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';

export interface ForecastWallets {
  /** The balance of each counted account and cash wallet, in the ledger's currency. */
  balanceById: Map<string | undefined, number>;
  creditCards: Wallet[];
  /** The accounts that are left out, with their bills and spending, because their balance is unknown. */
  unknownWallets: Wallet[];
  isRateMissing: boolean;
}

/** A balance that falls below an assumed start of 0 shows that the start was wrong. Cash is then taken as empty. */
function findBalance(data: AccountData, wallet: Wallet): number | undefined {
  const balanceMinor = getWalletBalance(data, wallet);
  if (balanceMinor === undefined || balanceMinor >= 0 || findObservation(data, wallet)?.kind !== 'assumed')
    return balanceMinor;
  return wallet.type === 'cash' ? 0 : undefined;
}

export function classifyWallets(data: AccountData, today: LocalDate): ForecastWallets {
  const wallets: ForecastWallets = {
    balanceById: new Map(),
    creditCards: [],
    unknownWallets: [],
    isRateMissing: false,
  };
  for (const wallet of listPaymentWallets(data)) {
    const isCredit = isCreditWallet(data, wallet);
    const amountMinor = isCredit ? 0 : findBalance(data, wallet);
    const money = { amountMinor: amountMinor ?? 0, currency: wallet.currency };
    const ledgerMinor = convertOnDate(data, money, data.ledger.currency, today);
    if (amountMinor === undefined) wallets.unknownWallets.push(wallet);
    else if (ledgerMinor === undefined) wallets.isRateMissing = true;
    else if (isCredit) wallets.creditCards.push(wallet);
    else wallets.balanceById.set(wallet.id, ledgerMinor);
  }
  return wallets;
}

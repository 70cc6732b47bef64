import type { LocalDate } from '@safi/core/calendar';
import { isAssetWallet, type RatePair } from '@safi/core/ledger';
import { listInstallmentProgress } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, ZakatLineName } from '@safi/core/records';

import { getCountedValuation } from '../netWorth/countedValuation';
import { subtractDebitedPrincipal } from '../netWorth/installmentHoldings';
import { listCircleHoldings, listDebtHoldings } from '../netWorth/planHoldings';
import { getCurrentCutoff, getMoneyValuation, getWalletValuation, type Valuation } from '../valuation';
import { addLunarYears } from './lunarYear';
import { getWorksheet } from './worksheet';

export interface MoneyLine {
  name: ZakatLineName;
  /** Not negative, in the ledger's currency, without the amounts that wait for `missingRates`. */
  amountMinor: number;
  isOverridden: boolean;
  missingRates: RatePair[];
}

/** Values the unpaid installments that are due within a lunar year of `today`. */
function listInstallmentValuations(data: AccountData, today: LocalDate): Valuation[] {
  const endDate = addLunarYears(today, 1);
  return listInstallmentProgress(data)
    .filter(({ status }) => status === 'active')
    .map(({ plan: { currency }, purchase, installments }) => {
      const dueInstallments = installments.filter(({ isPaid, dueDate }) => !isPaid && dueDate <= endDate);
      const dueMinor = sumBy(dueInstallments, (installment) => installment.amountMinor);
      const amountMinor = subtractDebitedPrincipal(data, dueMinor, purchase, getCurrentCutoff(today));
      return getMoneyValuation(data, { amountMinor, currency }, today);
    });
}

function getLedgerValuations(data: AccountData, today: LocalDate): Record<ZakatLineName, Valuation[]> {
  const cutoff = getCurrentCutoff(today);
  const isOwed = ({ amountMinor = 0 }: Valuation): boolean => amountMinor < 0;
  const investmentWallets = data.wallets.filter(({ type }) => type === 'shares' || type === 'fund');
  const moneyWallets = data.wallets.filter((wallet) => !isAssetWallet(wallet));
  const walletBalances = moneyWallets.map((wallet) => getCountedValuation(data, wallet, cutoff));
  const planBalances = [...listDebtHoldings(data, cutoff), ...listCircleHoldings(data, cutoff)];
  return {
    cash: walletBalances.filter((balance) => !isOwed(balance)),
    investments: investmentWallets.map((wallet) => getWalletValuation(data, wallet, cutoff)),
    receivables: planBalances.filter((balance) => !isOwed(balance)),
    tradeGoods: [],
    debtsDue: [...walletBalances, ...planBalances].filter(isOwed).concat(listInstallmentValuations(data, today)),
  };
}

export function getMoneyLines(data: AccountData, today: LocalDate): { assetLines: MoneyLine[]; debtLine: MoneyLine } {
  const ledgerValuations = getLedgerValuations(data, today);

  function buildLine(name: ZakatLineName): MoneyLine {
    const override = getWorksheet(data).amountOverrides.find((candidate) => candidate.name === name);
    const valuations = override ? [getMoneyValuation(data, override, today)] : ledgerValuations[name];
    return {
      name,
      amountMinor: sumBy(valuations, ({ ledgerMinor = 0 }) => Math.abs(ledgerMinor)),
      isOverridden: override !== undefined,
      missingRates: valuations.flatMap(({ missingRate }) => missingRate ?? []),
    };
  }

  const assetLineNames = ['cash', 'investments', 'receivables', 'tradeGoods'] as const;
  return { assetLines: assetLineNames.map(buildLine), debtLine: buildLine('debtsDue') };
}

import type { NetWorthPart } from './holding';
import { listInstallmentHoldings } from './installmentHoldings';
import { listCircleHoldings, listDebtHoldings } from './planHoldings';
import { createAssetPart, createLiabilityPart } from './signedParts';
import { createWalletPart } from './walletParts';

/** Net worth is the sum of these parts. The breakdown shows them in this order. */
export const NET_WORTH_PARTS = [
  { name: 'money', listHoldings: createWalletPart('money') },
  { name: 'foreignMoney', listHoldings: createWalletPart('foreignMoney') },
  { name: 'assets', listHoldings: createWalletPart('assets') },
  { name: 'receivables', listHoldings: createAssetPart(listDebtHoldings) },
  { name: 'circleSavings', listHoldings: createAssetPart(listCircleHoldings) },
  { name: 'cards', listHoldings: createWalletPart('cards') },
  { name: 'installments', listHoldings: listInstallmentHoldings },
  { name: 'payables', listHoldings: createLiabilityPart(listDebtHoldings) },
  { name: 'circleDebts', listHoldings: createLiabilityPart(listCircleHoldings) },
] as const satisfies readonly { name: string; listHoldings: NetWorthPart }[];

export type NetWorthPartName = (typeof NET_WORTH_PARTS)[number]['name'];

export * from './netWorth';
export { isProWallet } from './walletParts';
export * from './planHoldings';

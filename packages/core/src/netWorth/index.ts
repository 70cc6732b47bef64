export * from './netWorth';
export { isProWallet } from './walletParts';

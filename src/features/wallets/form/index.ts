export { WalletFields } from './WalletFields';
export { createWalletFormSchema, type WalletForm, type WalletFormOutput } from './walletFormSchema';
export { buildWallet, getPreviewBalance, getWalletFormDefaults } from './walletFormValues';

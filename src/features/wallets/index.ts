export { UnknownBalanceNotice } from './components/balance/UnknownBalanceNotice';
export { WalletCardFace } from './components/WalletCardFace';
export { WalletRow } from './components/WalletRow';
export { WalletFields } from './form/WalletFields';
export { createWalletFormSchema, type WalletForm, type WalletFormOutput } from './form/walletFormSchema';
export { buildWallet, getPreviewBalance, getWalletFormDefaults } from './form/walletFormValues';
export { useFormatQuantity } from './hooks/useFormatQuantity';
export { walletsScreens, type WalletsParamList } from './routes';
export { WalletsScreen } from './screens/WalletsScreen';

import Bell from 'lucide-react-native/icons/bell';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Search from 'lucide-react-native/icons/search';
import WalletCards from 'lucide-react-native/icons/wallet-cards';

import type { Translator } from '@/i18n';
import type { AutomationStepId } from '../../guides';
import type { PreviewRow } from './SettingsPreview';

export interface PreviewValues {
  triggerWord: string | undefined;
  /** The other app's name for the variable that holds the message. */
  messageVariable: string;
  intakeUrl: string;
  token: string | undefined;
}

export function buildPreviewRows(t: Translator, values: PreviewValues): Record<AutomationStepId, PreviewRow[]> {
  const { triggerWord, messageVariable, intakeUrl, token } = values;
  const senderVariable = t('captureSetup.labels.sender');
  const automationRow = { label: t('captureSetup.labels.automation'), icon: Clock };
  const newAutomationRow = { label: t('captureSetup.labels.newAutomation'), icon: CirclePlus };
  const triggerRow = { label: t('captureSetup.labels.messageContains'), value: triggerWord };
  const textRow = { label: t('captureSetup.labels.text'), value: messageVariable };
  const runImmediatelyRow = { label: t('captureSetup.labels.runImmediately'), isChecked: true };
  const searchRow = { label: t('captureSetup.labels.searchActions'), icon: Search, value: t('common.appName') };
  const requestRows = [
    { label: 'URL', value: t('captureSetup.intake.address'), copyText: intakeUrl },
    { label: t('captureSetup.labels.method'), value: 'POST' },
    { label: t('captureSetup.labels.headerName'), value: 'Authorization', copyText: 'Authorization' },
    {
      label: t('captureSetup.labels.value'),
      value: t('captureSetup.labels.bearerToken'),
      copyText: token && `Bearer ${token}`,
    },
  ];
  return {
    openAutomation: [automationRow, newAutomationRow],
    newShortcut: [{ label: t('captureSetup.labels.newShortcut'), icon: CirclePlus }, automationRow],
    chooseMessage: [triggerRow, runImmediatelyRow],
    chooseEveryMessage: [{ ...triggerRow, value: t('captureSetup.labels.oneSpace') }, runImmediatelyRow],
    createShortcut: [{ label: t('captureSetup.labels.createShortcut'), icon: CirclePlus, isChecked: true }],
    chooseWallet: [
      { label: t('captureSetup.labels.wallet'), icon: WalletCards, value: t('captureSetup.labels.yourCards') },
      runImmediatelyRow,
    ],
    addApplePayIntent: [
      searchRow,
      { label: t('captureSetup.labels.saveApplePay'), icon: WalletCards, isChecked: true },
    ],
    passPayment: [
      { label: t('captureSetup.labels.card'), value: t('captureSetup.labels.cardOrPass') },
      { label: t('captureSetup.labels.merchant'), value: t('captureSetup.labels.merchant') },
      { label: t('captureSetup.labels.amount'), value: t('captureSetup.labels.amount') },
    ],
    findMessages: [
      { label: t('captureSetup.labels.findMessages'), icon: Search, isChecked: true },
      { label: t('captureSetup.labels.date'), value: t('captureSetup.labels.lastMonths') },
    ],
    repeatMessages: [
      { label: t('captureSetup.labels.repeatWithEach'), icon: Repeat, isChecked: true },
      { label: t('captureSetup.labels.savePastText'), icon: MessageSquareText, isChecked: true },
    ],
    passPastText: [
      { label: t('captureSetup.labels.text'), value: t('captureSetup.labels.body') },
      { label: t('captureSetup.labels.date'), value: t('captureSetup.labels.date') },
    ],
    runShortcut: [{ label: t('captureSetup.labels.reviewPastTexts'), icon: ScanSearch, isChecked: true }],
    addIntent: [searchRow, { label: t('captureSetup.labels.saveBankText'), icon: MessageSquareText, isChecked: true }],
    passMessage: [textRow, { label: senderVariable, value: senderVariable }],
    addUrlAction: requestRows,
    fillBody: [
      { label: t('captureSetup.labels.requestBody'), value: 'JSON' },
      { label: 'text', value: messageVariable },
      { label: 'sender', value: senderVariable },
    ],
    showResponse: [
      { label: t('captureSetup.labels.dictionaryValue'), value: 'message' },
      { label: t('captureSetup.labels.showNotification'), isChecked: true },
    ],
    openAutomationApp: [newAutomationRow],
    chooseSmsTrigger: [{ label: t('captureSetup.labels.smsReceived'), isChecked: true }, triggerRow],
    addHttpAction: requestRows,
    chooseNotification: [
      { label: t('captureSetup.labels.notification'), icon: Bell, isChecked: true },
      { label: t('captureSetup.labels.app'), value: t('captureSetup.labels.yourBank') },
    ],
    passNotification: [textRow, { label: t('captureSetup.labels.fromApp'), isChecked: true }],
  };
}

import Bell from 'lucide-react-native/icons/bell';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';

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
    chooseMessage: [triggerRow, { label: t('captureSetup.labels.runImmediately'), isChecked: true }],
    addIntent: [
      { label: t('captureSetup.labels.searchActions'), icon: Search, value: t('common.appName') },
      { label: t('captureSetup.labels.saveBankText'), icon: MessageSquareText, isChecked: true },
    ],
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

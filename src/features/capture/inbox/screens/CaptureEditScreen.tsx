import { getStatedTransaction, isWaitingCapture } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import type { TransactionEntry } from '@safi/core/transactions';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, HighlightedText, Screen, useDiscardGuard } from '@/components';
import { TransactionFields, useOfferCorrection, useTransactionForm } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { addImpliedCashWallet, getCaptureEdits, getCaptureFormValues } from '../captureForm';
import { HandledCapture } from '../components/HandledCapture';
import { useCaptureActions } from '../hooks/useCaptureActions';
import { useOpenedCapture } from '../hooks/useOpenedCapture';
import { findCaptureTransaction } from '../storedCaptures';

function CaptureEditor({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const personalData = usePersonalAccountData();
  const data = useMemo(() => addImpliedCashWallet(personalData, capture), [personalData, capture]);
  const [initialValues] = useState(() => getCaptureFormValues(data, capture));
  const form = useTransactionForm(data, initialValues);
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const { acceptCaptures } = useCaptureActions();
  const offerCorrection = useOfferCorrection();

  async function acceptEntry(entry: TransactionEntry): Promise<void> {
    const edits = getCaptureEdits(initialValues, entry, data.ledger.timeZone, clock.getNow());
    if (!(await acceptCaptures([capture.id], edits))) return;
    disableGuard();
    navigation.goBack();

    const stated = getStatedTransaction(data, capture, initialValues.walletId || entry.walletId);
    const posted = findCaptureTransaction(store, capture.id);
    if (stated && posted?.id === stated.id) await offerCorrection(stated, posted);
  }

  return (
    <Screen
      title={t('inbox.edit.title')}
      footer={<Button label={t('inbox.accept')} onPress={form.handleSubmit(acceptEntry)} />}
    >
      <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} surface="tonal" />
      <TransactionFields form={form} data={data} hiddenFields={['counterpartAmount']} />
    </Screen>
  );
}

export function CaptureEditScreen({ route }: ScreenProps<'CaptureEdit'>): ReactNode {
  const capture = useOpenedCapture(route.params.captureId);
  return capture && isWaitingCapture(capture) ? <CaptureEditor capture={capture} /> : <HandledCapture />;
}

import { planAddWalletForCapture, planLinkWalletToCapture, type CaptureQuestion } from '@safi/core/capture';
import type { Wallet } from '@safi/core/records';
import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, Chip, ChipRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import type { AcceptingSectionProps } from './cardProps';

interface UnknownLast4ChipsProps {
  captureId: string;
  question: Extract<CaptureQuestion, { kind: 'unknownLast4' }>;
}

function NewWalletButton({ captureId, newWalletName }: { captureId: string; newWalletName: string }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit('personal');

  function addWallet(): Promise<void> {
    return commitWithUndo(
      (data) => planAddWalletForCapture(data, captureId, clock.getNow()),
      t('inbox.wallet.added', { name: newWalletName }),
    );
  }

  return (
    <Button
      variant="tonal"
      size="small"
      icon={Plus}
      label={t('inbox.wallet.add', { name: newWalletName })}
      onPress={addWallet}
    />
  );
}

function UnknownLast4Chips({
  captureId,
  question: { last4, newWalletName, walletOptions },
}: UnknownLast4ChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatLast4 } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit('personal');

  function linkWallet({ id, name }: Wallet): Promise<void> {
    return commitWithUndo(
      (data) => planLinkWalletToCapture(data, captureId, id, clock.getNow()),
      t('inbox.wallet.linked', { name, digits: formatLast4(last4) }),
    );
  }

  return (
    <>
      <NewWalletButton captureId={captureId} newWalletName={newWalletName} />
      {walletOptions.length > 0 && (
        <ChipRow>
          <Text variant="caption" className="self-center">
            {t('inbox.wallet.orLink')}
          </Text>
          {walletOptions.map((wallet) => (
            <Chip
              key={wallet.id}
              label={wallet.name}
              accessibilityLabel={t('inbox.wallet.link', { name: wallet.name })}
              onPress={() => linkWallet(wallet)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function AddWalletChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setActiveLedger } = useRecordStore();
  const { ledger } = usePersonalAccountData();

  // WalletForm writes to the active ledger, and a capture posts only to the personal one.
  async function openWalletForm(): Promise<void> {
    await setActiveLedger(ledger.id);
    navigation.navigate('WalletForm');
  }

  return <Chip icon={Plus} label={t('transactions.form.addWallet')} onPress={openWalletForm} />;
}

/** The one-tap answers to the review's question. */
export function CardQuestion({
  capture,
  review: { question, isOverLimit },
  onAccept,
}: AcceptingSectionProps): ReactNode {
  const { t } = useTranslation();

  if (question?.kind === 'unknownLast4') return <UnknownLast4Chips captureId={capture.id} question={question} />;
  if (question?.kind === 'possibleDuplicate') {
    return (
      <ChipRow>
        <Chip
          icon={Link2}
          label={t('inbox.suggestion.samePayment')}
          onPress={() => onAccept({ matchDecision: 'confirm' })}
        />
        {!isOverLimit && <Chip icon={Plus} label={t('inbox.suggestion.addToo')} onPress={onAccept} />}
      </ChipRow>
    );
  }
  if (question?.kind !== 'wallet' || isOverLimit) return null;
  return (
    <>
      {question.newWalletName !== undefined && (
        <NewWalletButton captureId={capture.id} newWalletName={question.newWalletName} />
      )}
      <ChipRow>
        {question.walletOptions.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => onAccept({ walletId: id })} />
        ))}
        {question.walletOptions.length === 0 && question.newWalletName === undefined && <AddWalletChip />}
      </ChipRow>
    </>
  );
}

import { planOnboarding } from '@safi/core/account';
import type { ImportPreview } from '@safi/core/capture';
import { listSetupSteps, type SetupChoices, type SetupProposal } from '@safi/core/home';
import type { NewAccount } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactNode } from 'react';

import { Button, EmptyMessage, ErrorState, Screen, type Action } from '@/components';
import { useCaptureChoices } from '@/features/capture/ingestion/hooks/useCaptureChoices';
import { useTranslation } from '@/i18n';
import { getPastTextQueueId } from '@/services/bankCapture';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useSetupProposal } from '../../hooks/useSetupProposal';
import { runSetupJob, useSetupJob } from '../../setupJob';
import { unfinishedSetupSource, type SetupSource } from '../../setupSource';
import { OtherSenders } from '../../summary/OtherSenders';
import { SetupSummaryScreen } from '../../summary/SetupSummaryScreen';
import { ProgressCard } from './ProgressCard';

interface SetupFlowProps {
  data: AccountData;
  source: SetupSource;
  statement?: ImportPreview;
  /** Set during onboarding, where `data` is a draft and "Looks right" creates the account. */
  newAccount?: NewAccount;
  /** Offered when the source holds nothing. */
  emptyAction: Action;
  onCancel: () => void;
  onJobStart?: () => void;
}

/** Reads `source`, shows "Here's your money", and starts the job on "Looks right". */
export function SetupFlow({
  data,
  source,
  statement,
  newAccount,
  emptyAction,
  onCancel,
  onJobStart,
}: SetupFlowProps): ReactNode {
  const { t } = useTranslation();
  const { bankCapture, clock, haptics, storage } = useServices();
  const store = useRecordStore();
  const { saveChoices } = useCaptureChoices();
  const { state, confirmSender, separateCard, retryReading } = useSetupProposal(data, source, statement);
  // Kept here, so that the edits outlast a second reading.
  const [edits, setEdits] = useState<Partial<SetupChoices>>({});

  async function startJob(proposal: SetupProposal, choices: SetupChoices, textCount: number): Promise<void> {
    const isOnboarding = newAccount !== undefined || useSetupJob.getState().isAwaitingStatement;
    const leadsToCaptureSetup = isOnboarding && source.kind !== 'inbox';
    const steps = listSetupSteps(proposal, choices);
    useSetupJob.setState({ status: 'running', steps, completedCount: 0, textCount, leadsToCaptureSetup });
    try {
      await unfinishedSetupSource.updateValue(storage, store.userId, () => source);
      if (newAccount) await store.commitChanges(planOnboarding(newAccount, undefined, clock.getNow()));
    } catch (error) {
      useSetupJob.setState({ status: 'idle', steps: [] });
      throw error;
    }
    haptics.playFeedback('success');
    onJobStart?.();
    await runSetupJob({ store, clock }, storage);
    if (useSetupJob.getState().status !== 'done') return;
    if (source.kind === 'inbox') await saveChoices({ hasReadPastTexts: true });
    if (source.kind === 'shortcut') await bankCapture.queue.deleteQueue(getPastTextQueueId(store.userId));
  }

  if (state.status === 'failed') {
    return (
      <Screen title={t('moneySetup.reading.title')}>
        <ErrorState onRetry={retryReading} />
      </Screen>
    );
  }
  if (state.status !== 'ready') {
    const { status, ratio, textCount } = state;
    const footer = (
      <>
        <ProgressCard
          title={t(`moneySetup.reading.${status}`)}
          detail={textCount > 0 ? t('moneySetup.reading.foundCount', { count: textCount }) : undefined}
          ratio={ratio}
        />
        <Button label={t('common.actions.cancel')} variant="tonal" onPress={onCancel} />
      </>
    );
    return (
      <Screen title={t('moneySetup.reading.title')} hasOfflineBanner={false} footer={footer}>
        <EmptyMessage
          icon={ScanSearch}
          scene="message"
          tint="blue"
          title={t('moneySetup.reading.heading')}
          message={t('moneySetup.reading.message')}
        />
      </Screen>
    );
  }

  const { proposal } = state;
  const otherSenders = proposal.otherTexts.length > 0 && (
    <OtherSenders captures={proposal.otherTexts} onConfirm={confirmSender} />
  );
  if (proposal.accounts.length + proposal.preview.transactions.length === 0) {
    return (
      <Screen title={t('moneySetup.reading.title')} hasOfflineBanner={false} footer={otherSenders}>
        <EmptyMessage
          icon={MessageSquareOff}
          scene="message"
          tint="neutral"
          title={t('moneySetup.reading.noneTitle')}
          message={t('moneySetup.reading.noneMessage')}
          action={emptyAction}
        />
      </Screen>
    );
  }
  return (
    <SetupSummaryScreen
      proposal={proposal}
      edits={edits}
      footnote={otherSenders}
      onEdit={setEdits}
      onSeparateCard={separateCard}
      onConfirm={(choices, textCount) => startJob(proposal, choices, textCount)}
    />
  );
}

import { getLocalDate } from '@safi/core/calendar';
import type { WalletDecision, WalletProposal } from '@safi/core/capture';
import { useState, type ReactNode } from 'react';

import { Button, GradientCard, RowGroup, SectionHeader, Text } from '@/components';
import type { PastTextsProgress } from '@/features/capture/ingestion/pastTexts';
import { useFormatter, useTimeZone, useTranslation } from '@/i18n';
import type { FoundTexts } from '../../hooks/usePastTexts';
import { PastTextsLayout } from './PastTextsLayout';
import { ProgressCard } from './ProgressCard';
import { NO_WALLET_ID, ProposalRow } from './ProposalRow';

interface ReviewStageProps extends FoundTexts {
  progress: PastTextsProgress | undefined;
  onSave: (decisions: WalletDecision[]) => Promise<void>;
  onCancel: () => void;
}

function FoundSummary({ captures }: Pick<FoundTexts, 'captures'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const startDate = getLocalDate(captures[0]?.receivedAt ?? 0, useTimeZone());
  return (
    <GradientCard>
      <Text variant="title" color="onPrimary">
        {t('captureSetup.pastTexts.foundCount', { count: captures.length })}
      </Text>
      <Text variant="callout" color="onPrimary">
        {t('captureSetup.pastTexts.since', { date: formatDate(startDate, 'long') })}
      </Text>
    </GradientCard>
  );
}

export function ReviewStage({ captures, proposals, progress, onSave, onCancel }: ReviewStageProps): ReactNode {
  const { t } = useTranslation();
  const [chosenTargetIds, setChosenTargetIds] = useState<Record<string, string>>({});

  function getTargetId({ wallet, likelyWalletId }: WalletProposal): string {
    return chosenTargetIds[wallet.id] ?? likelyWalletId ?? wallet.id;
  }

  function saveDecisions(): Promise<void> {
    const decisions = proposals.map((proposal) => ({ wallet: proposal.wallet, targetWalletId: getTargetId(proposal) }));
    return onSave(decisions.filter(({ targetWalletId }) => targetWalletId !== NO_WALLET_ID));
  }

  const footer = progress ? (
    <ProgressCard
      title={t('captureSetup.pastTexts.saving')}
      detail={t('captureSetup.pastTexts.savedCount', { count: progress.textCount })}
      ratio={progress.ratio}
    />
  ) : (
    <>
      <Button label={t('captureSetup.pastTexts.save')} onPress={saveDecisions} />
      <Button label={t('common.actions.cancel')} variant="plain" size="small" onPress={onCancel} />
    </>
  );

  return (
    <PastTextsLayout footer={footer}>
      <FoundSummary captures={captures} />
      {proposals.length > 0 && (
        <>
          <SectionHeader title={t('captureSetup.pastTexts.wallets')} />
          <RowGroup>
            {proposals.map((proposal) => (
              <ProposalRow
                key={proposal.wallet.id}
                proposal={proposal}
                targetWalletId={getTargetId(proposal)}
                onChange={(targetId) => setChosenTargetIds({ ...chosenTargetIds, [proposal.wallet.id]: targetId })}
              />
            ))}
          </RowGroup>
          <Text variant="caption" className="px-0.5">
            {t('captureSetup.pastTexts.walletsHint')}
          </Text>
        </>
      )}
    </PastTextsLayout>
  );
}

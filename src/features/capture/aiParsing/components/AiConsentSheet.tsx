import { ApiError, type ApiErrorCode } from '@safi/core/api';
import { CaptureError, planAiReading } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  HighlightedText,
  ItemRow,
  NeedsConnectionState,
  Notice,
  RowGroup,
  Sheet,
  showToast,
  Text,
  useIsOnline,
} from '@/components';
import { useTranslation, type PlainTranslationKey } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useAiStatus } from '../hooks/useAiStatus';

const ERROR_KEYS: Partial<Record<ApiErrorCode, PlainTranslationKey>> = {
  aiBusy: 'aiParsing.errors.busy',
  aiInvalidReply: 'aiParsing.errors.invalidReply',
  aiNoTransaction: 'aiParsing.errors.noTransaction',
  aiTimeout: 'aiParsing.errors.timeout',
  network: 'aiParsing.errors.network',
  proRequired: 'aiParsing.errors.proRequired',
  rateLimited: 'aiParsing.errors.rateLimited',
};

function getErrorKey(error: Error): PlainTranslationKey {
  if (error instanceof CaptureError) return 'aiParsing.errors.invalidReply';
  return (error instanceof ApiError ? ERROR_KEYS[error.code] : undefined) ?? 'aiParsing.errors.unavailable';
}

function Disclosure({ text, providerName }: { text: string; providerName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-2">
        <Text variant="label">{t('aiParsing.sentText')}</Text>
        <HighlightedText text={text} />
      </Card>
      <RowGroup>
        <ItemRow
          icon={Send}
          tint="purple"
          title={t('aiParsing.recipient', { providerName })}
          subtitle={t('aiParsing.recipientHint')}
        />
        <ItemRow
          icon={ShieldCheck}
          tint="green"
          title={t('aiParsing.nothingElse')}
          subtitle={t('aiParsing.nothingElseHint')}
        />
        <ItemRow icon={Eye} tint="blue" title={t('aiParsing.review')} subtitle={t('aiParsing.reviewHint')} />
      </RowGroup>
    </>
  );
}

export function AiConsentSheet({ capture, onClose }: { capture: Capture; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { serverFunctions } = useServices();
  const store = useRecordStore();
  const isOnline = useIsOnline();
  const status = useAiStatus(true);
  const providerName = status.data?.providerName;

  async function parseText(): Promise<void> {
    const { reading } = await serverFunctions.callFunction('parseAlertWithAi', { text: capture.rawText });
    await store.commitPersonalChanges((data) => planAiReading(data, capture.id, reading));
    onClose();
    showToast({ message: t('aiParsing.done') });
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: parseText });
  const canSend = isOnline && providerName !== undefined;

  const footer = canSend && (
    <>
      {error && <Notice tint="red" message={t(getErrorKey(error))} />}
      <Button icon={Sparkles} label={t('aiParsing.send')} isBusy={isPending} onPress={() => mutate()} />
      <Button variant="plain" label={t('common.actions.notNow')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen onClose={onClose} title={t('aiParsing.title')} footer={footer}>
      {canSend ? (
        <Disclosure text={capture.rawText} providerName={providerName} />
      ) : (
        <NeedsConnectionState onRetry={() => status.refetch()} />
      )}
    </Sheet>
  );
}

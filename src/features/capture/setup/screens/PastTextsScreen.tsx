import type { WalletDecision } from '@safi/core/capture';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';

import { PermissionDeniedState, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { SmsInbox } from '@/services/bankCapture';
import { useServices } from '@/services/services';
import { PastTextsLayout } from '../components/pastTexts/PastTextsLayout';
import { ReviewStage } from '../components/pastTexts/ReviewStage';
import { SearchStage } from '../components/pastTexts/SearchStage';
import { usePastTexts } from '../hooks/usePastTexts';
import { useSmsCapture } from '../hooks/useSmsCapture';

function PastTextsFlow({ sms }: { sms: SmsInbox }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { found, progress, findTexts, saveTexts, resetSearch } = usePastTexts(sms);
  const textCount = found?.captures.length ?? 0;

  async function saveAndOpenInbox(decisions: WalletDecision[]): Promise<void> {
    await saveTexts(decisions);
    showToast({ message: t('captureSetup.pastTexts.savedCount', { count: textCount }) });
    // Saving continues when the user leaves the screen.
    if (navigation.isFocused()) navigation.replace('ReviewInbox');
  }

  if (found && textCount > 0) {
    return <ReviewStage {...found} progress={progress} onSave={saveAndOpenInbox} onCancel={resetSearch} />;
  }
  const hasEmptyResult = found !== undefined && progress === undefined;
  return (
    <SearchStage progress={progress} hasEmptyResult={hasEmptyResult} onSearch={findTexts} onCancel={resetSearch} />
  );
}

export function PastTextsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sms } = useServices().bankCapture;
  const { status } = useSmsCapture();
  if (status === 'loading') return <PastTextsLayout />;
  if (sms && status === 'on') return <PastTextsFlow sms={sms} />;
  return (
    <PastTextsLayout>
      <PermissionDeniedState
        icon={MessageSquareOff}
        scene="message"
        title={t('captureSetup.sms.deniedTitle')}
        message={t('captureSetup.sms.denied')}
      />
    </PastTextsLayout>
  );
}

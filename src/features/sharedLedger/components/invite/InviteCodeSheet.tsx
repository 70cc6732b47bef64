import { createInviteUrl, formatInviteCode } from '@safi/core/account';
import type { ResponseOf } from '@safi/core/api';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { Button, GradientCard, Notice, Sheet, showToast, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

interface InviteCodeSheetProps {
  ledgerName: string;
  invite: ResponseOf<'createInvite'>;
  email: string | undefined;
  onClose: () => void;
}

export function InviteCodeSheet({ ledgerName, invite, email, onClose }: InviteCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { clipboard, links } = useServices();
  const formattedCode = formatInviteCode(invite.code);

  function shareInvite(): Promise<void> {
    const message = t('sharedLedger.invite.shareMessage', { name: ledgerName });
    return links.shareText([message, formattedCode, createInviteUrl(invite.code)].join('\n'));
  }

  async function copyCode(): Promise<void> {
    await clipboard.writeText(formattedCode);
    showToast({ message: t('common.states.copied') });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('sharedLedger.invite.codeTitle')}
      subtitle={t('sharedLedger.invite.shownOnce')}
      footer={
        <>
          <Button icon={Share2} label={t('common.actions.share')} onPress={shareInvite} />
          <Button variant="tonal" icon={Copy} label={t('common.actions.copy')} onPress={copyCode} />
        </>
      }
    >
      {email !== undefined && (
        <Notice
          tint={invite.isMailSent ? 'green' : 'amber'}
          message={invite.isMailSent ? t('sharedLedger.invite.sent', { email }) : t('sharedLedger.invite.notSent')}
        />
      )}
      <GradientCard tint="purple" className="min-h-32 justify-center gap-1">
        <Text selectable variant="title" weight="bold" color="onPrimary" align="center">
          {formattedCode}
        </Text>
        <Text variant="caption" color="onPrimary" align="center">
          {t('sharedLedger.invite.validity', { date: formatInstant(invite.expiresAt) })}
        </Text>
      </GradientCard>
    </Sheet>
  );
}

import { countUploadedSenders } from '@safi/core/capture';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePersonalAccountData } from '@/storage';

/** Leads to the texts that were stored before their sender was confirmed. Renders nothing when there are none. */
export function UploadedSendersLink({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = countUploadedSenders(usePersonalAccountData());
  if (count === 0) return null;
  return (
    <RowGroup className={className}>
      <ItemRow
        icon={ShieldQuestionMark}
        tint="amber"
        title={t('senders.uploaded', { count })}
        subtitle={t('senders.uploadedHint')}
        hasChevron
        onPress={() => navigation.navigate('Senders')}
      />
    </RowGroup>
  );
}

import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useMemberName } from '../hooks/useMemberName';
import { MemberAvatar } from './MemberAvatar';

/** Names the member of the active ledger who added a transaction. */
export function AuthorRow({ createdBy }: { createdBy: string }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const name = useMemberName(data, createdBy);
  return (
    <ItemRow
      leading={<MemberAvatar ledger={data.ledger} userId={createdBy} />}
      title={name}
      subtitle={t('sharedLedger.member.addedBy')}
    />
  );
}

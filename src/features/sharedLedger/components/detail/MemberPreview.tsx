import type { Ledger } from '@safi/core/records';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { MemberAvatar } from '../MemberAvatar';

interface MemberPreviewProps {
  ledger: Ledger;
  userId: string;
  displayName: string;
}

/** Shows the member `userId` as the others would see them under `displayName`. */
export function MemberPreview({ ledger, userId, displayName }: MemberPreviewProps): ReactNode {
  const { t } = useTranslation();
  const memberNames = ledger.memberNames?.map((member) =>
    member.userId === userId ? { userId, displayName } : member,
  );
  return (
    <RowGroup>
      <ItemRow
        leading={<MemberAvatar ledger={{ ...ledger, memberNames }} userId={userId} />}
        title={displayName}
        subtitle={t('sharedLedger.fields.displayNameHint')}
      />
    </RowGroup>
  );
}

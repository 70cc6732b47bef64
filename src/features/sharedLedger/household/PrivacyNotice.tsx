import { listOtherMembers } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

export function PrivacyNotice({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const [first, second] = listOtherMembers(data);
  const message =
    first && !second ? t('household.privacy.member', { name: first.displayName }) : t('household.privacy.members');
  return <Notice icon={Lock} message={message} />;
}

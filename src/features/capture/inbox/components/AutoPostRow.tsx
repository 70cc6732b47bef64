import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData, useRecordStore } from '@/storage';

/** A row for a `RowGroup`. `InboxTasks` posts the waiting captures when it turns on. */
export function AutoPostRow(): ReactNode {
  const { t } = useTranslation();
  const { commitPersonalChanges } = useRecordStore();
  const { profile } = usePersonalAccountData();

  function saveAutoPost(autoPost: boolean): Promise<unknown> {
    return commitPersonalChanges((data) => [{ collection: 'users', record: { ...data.profile, autoPost } }]);
  }

  return (
    <SwitchRow
      icon={Zap}
      tint="blue"
      title={t('inbox.options.autoPost')}
      subtitle={t('inbox.options.autoPostHint')}
      value={profile.autoPost}
      onChange={saveAutoPost}
    />
  );
}

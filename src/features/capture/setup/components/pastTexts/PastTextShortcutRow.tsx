import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** A row for a `RowGroup`, on an iPhone that has Find Messages. */
export function PastTextShortcutRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ItemRow
      icon={MessageSquareText}
      tint="green"
      title={t('captureSetup.pastTexts.step')}
      subtitle={t('captureSetup.pastTexts.shortcutHint')}
      hasChevron
      onPress={() => navigation.navigate('PastTextShortcut')}
    />
  );
}

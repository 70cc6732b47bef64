import type { Transaction } from '@safi/core/records';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ActionMenu, ProPill } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useReceiptActions } from '../hooks/useReceiptActions';

const SOURCES = [
  { source: 'camera', icon: Camera, tint: 'blue' },
  { source: 'library', icon: Images, tint: 'purple' },
] as const;

interface ReceiptMenuProps {
  transaction: Transaction;
  hasPhoto: boolean;
  isOpen: boolean;
  onClose: () => void;
  onRemoved?: () => void;
}

export function ReceiptMenu({ transaction, hasPhoto, onRemoved, ...menuProps }: ReceiptMenuProps): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked, openPro } = useProFeature('receipts');
  const { pickPhoto, removePhoto } = useReceiptActions(transaction);
  const pickActions = SOURCES.map(({ source, ...iconProps }) => ({
    ...iconProps,
    label: t(`receipts.sources.${source}`),
    trailing: isUnlocked ? undefined : <ProPill />,
    onPress: isUnlocked ? () => pickPhoto(source) : openPro,
  }));
  const removeAction = {
    label: t('receipts.remove'),
    icon: Trash2,
    isDestructive: true,
    onPress: async (): Promise<void> => {
      if (await removePhoto()) onRemoved?.();
    },
  };

  return (
    <ActionMenu
      {...menuProps}
      title={t(hasPhoto ? 'receipts.change' : 'receipts.add')}
      subtitle={t('receipts.storageNote')}
      actions={hasPhoto ? [...pickActions, removeAction] : pickActions}
    />
  );
}

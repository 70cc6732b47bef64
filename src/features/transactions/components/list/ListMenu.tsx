import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';

import { ActionMenu, IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface ListMenuProps {
  title: string;
  /** The wallet of a new transaction. */
  walletId: string | undefined;
  canSelect: boolean;
  onStartSelecting: () => void;
}

export function ListMenu({ title, walletId, canSelect, onStartSelecting }: ListMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={t('common.actions.more')} onPress={() => setIsOpen(true)} />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={[
          {
            label: t('transactions.list.add'),
            icon: Plus,
            tint: 'blue',
            onPress: () => navigation.navigate('TransactionForm', { walletId }),
          },
          {
            label: t('transactions.selection.start'),
            subtitle: t('transactions.selection.startHint'),
            icon: ListChecks,
            tint: 'teal',
            isDisabled: !canSelect,
            onPress: onStartSelecting,
          },
          {
            label: t('categories.sort.offer'),
            icon: Shapes,
            tint: 'amber',
            onPress: () => navigation.navigate('Sort'),
          },
          {
            label: t('transactions.list.importStatement'),
            icon: FileUp,
            tint: 'green',
            onPress: () => navigation.navigate('Import'),
          },
          {
            label: t('dataExport.title'),
            icon: FileOutput,
            tint: 'rose',
            onPress: () => navigation.navigate('Export', { walletId }),
          },
          {
            label: t('transactions.list.manageCategories'),
            icon: Tags,
            tint: 'purple',
            onPress: () => navigation.navigate('Categories'),
          },
        ]}
      />
    </>
  );
}

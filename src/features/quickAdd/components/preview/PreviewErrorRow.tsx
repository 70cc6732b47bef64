import type { ErrorRow } from '@safi/core/quickAdd';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Chip, ItemRow, Span } from '@/components';
import { useTranslation } from '@/i18n';

export function PreviewErrorRow({ row, onPress }: { row: ErrorRow; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { item, error } = row;
  return (
    <ItemRow
      icon={CircleAlert}
      tint="red"
      title={item.description || t('quickAdd.untitled')}
      subtitle={
        <Span color="danger" weight="regular">
          {t(`quickAdd.errors.${error}`)}
        </Span>
      }
      control={error !== 'missingWallet' && <Chip label={t(`quickAdd.fixes.${error}`)} onPress={onPress} />}
    />
  );
}

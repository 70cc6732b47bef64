import type { ReactNode } from 'react';

import { Button, Columns } from '@/components';
import { useTranslation } from '@/i18n';

export function RowSheetButtons({ onRemove, onDone }: { onRemove: () => void; onDone: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns>
      <Button variant="tonal" label={t('common.actions.remove')} onPress={onRemove} />
      <Button label={t('common.actions.done')} onPress={onDone} />
    </Columns>
  );
}

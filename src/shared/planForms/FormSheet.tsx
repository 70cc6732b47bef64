import type { ComponentProps, ReactNode } from 'react';

import { Button, Columns, Sheet, type Action } from '@/components';
import { useTranslation } from '@/i18n';

interface FormSheetProps extends Omit<ComponentProps<typeof Sheet>, 'isOpen' | 'footer'> {
  onSave: Action['onPress'];
  secondaryAction?: Action;
}

/** An open sheet with a Save button. */
export function FormSheet({ onSave, secondaryAction, ...sheetProps }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <Columns>
      {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
      <Button label={t('common.actions.save')} onPress={onSave} />
    </Columns>
  );
  return <Sheet isOpen footer={footer} {...sheetProps} />;
}

import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Sheet, type Action } from '../../../components';
import { useTranslation } from '../../../i18n';

interface FormSheetProps extends Omit<ComponentProps<typeof Sheet>, 'isOpen' | 'footer'> {
  onSave: Action['onPress'];
  secondaryAction?: Action;
}

/** An open sheet with a Save button. */
export function FormSheet({ onSave, secondaryAction, ...sheetProps }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <View className="flex-row gap-2.5">
      {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
      <Button className="flex-1" label={t('common.actions.save')} onPress={onSave} />
    </View>
  );
  return <Sheet isOpen footer={footer} {...sheetProps} />;
}

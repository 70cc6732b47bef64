import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components';
import { useTranslation } from '../../../../i18n';

export function RowSheetButtons({ onRemove, onDone }: { onRemove: () => void; onDone: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <Button variant="tonal" className="flex-1" label={t('common.actions.remove')} onPress={onRemove} />
      <Button className="flex-1" label={t('common.actions.done')} onPress={onDone} />
    </View>
  );
}

import { APP_LAYOUTS, type AppExport, type AppExportPreview } from '@safi/core/capture';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Icon, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { isDoubtfulMovement } from './MovementRow';

export function ExportSummary({ appId, preview }: Pick<AppExport, 'appId'> & { preview: AppExportPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { range, newMovements, knownMovements } = preview;
  if (!range) return null;

  return (
    <GradientCard>
      <Text variant="callout" color="onPrimary">
        {appId ? t('appImport.fromApp', { appName: APP_LAYOUTS[appId].appName }) : t('statementImport.fromFile')}
      </Text>
      <Text variant="title" color="onPrimary">
        {t('statementImport.preview.transactionCount', { count: newMovements.length + knownMovements.length })}
      </Text>
      <Text variant="callout" color="onPrimary">
        {formatDateRange(range)}
      </Text>
      <View className="mt-3 flex-row items-center gap-1.5">
        <Icon icon={Undo2} size={16} color="onPrimary" />
        <Text variant="caption" color="onPrimary" className="flex-1">
          {t(newMovements.some(isDoubtfulMovement) ? 'appImport.undoHint' : 'appImport.skipsReview')}
        </Text>
      </View>
    </GradientCard>
  );
}

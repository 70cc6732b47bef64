import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArcGauge, Button, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useImportActions } from '../hooks/useImportActions';
import { StageScreen, type StageProps } from './StageScreen';

export function ProgressStage({ ratio, ...stage }: StageProps & { ratio: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { closeFile } = useImportActions();
  return (
    <StageScreen {...stage} footer={<Button variant="tonal" label={t('common.actions.cancel')} onPress={closeFile} />}>
      <View className="grow items-center justify-center gap-1.5">
        <ArcGauge ratio={ratio} tint="blue" accessibilityLabel={t('statementImport.progress.title')}>
          <Text variant="display" align="center">
            {formatPercent(ratio)}
          </Text>
        </ArcGauge>
        <Text role="heading" variant="heading" align="center" className="mt-3">
          {t('statementImport.progress.title')}
        </Text>
        <Text variant="callout" color="secondary" align="center">
          {t('statementImport.progress.message')}
        </Text>
      </View>
    </StageScreen>
  );
}

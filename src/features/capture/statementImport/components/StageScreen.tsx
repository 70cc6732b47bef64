import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps, ReactNode } from 'react';

import { ItemRow, RowGroup, Screen } from '@/components';
import { useTranslation } from '@/i18n';

export interface StageProps {
  fileName: string;
  walletName?: string;
}

/** The frame of the stages between choosing a file and its preview. */
export function StageScreen({
  fileName,
  walletName,
  children,
  ...screenProps
}: StageProps & Pick<ComponentProps<typeof Screen>, 'footer' | 'children'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('statementImport.title')} {...screenProps}>
      <RowGroup>
        <ItemRow icon={FileText} tint="blue" title={fileName} subtitle={walletName} />
      </RowGroup>
      {children}
    </Screen>
  );
}

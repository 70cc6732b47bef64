import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '@/components';
import { useTranslation } from '@/i18n';

export function PastTextsLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('captureSetup.pastTexts.title')} footer={footer}>
      {children}
    </Screen>
  );
}

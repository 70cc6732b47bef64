import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { getErrorMessageKey } from '../errorMessages';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return error && <Notice tint="red" message={t(getErrorMessageKey(error))} />;
}

import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useCopyText } from '../hooks/useCopyText';

export function CopyButton({ name, text }: { name: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <IconButton
      icon={Copy}
      variant="plain"
      color="link"
      accessibilityLabel={t('captureSetup.copy', { name })}
      onPress={() => copyText(text)}
      className="-me-2.5"
    />
  );
}

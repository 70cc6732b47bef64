import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return async (text) => {
    await clipboard.writeText(text);
    showToast({ message: t('common.states.copied') });
  };
}

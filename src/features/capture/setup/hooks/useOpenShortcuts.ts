import { showToast, type Action } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

const SHORTCUTS_URL = 'shortcuts://';

export function useOpenShortcuts(): Action {
  const { t } = useTranslation();
  const { links } = useServices();
  return {
    label: t('captureSetup.guide.openShortcuts'),
    onPress: async () => {
      const isOpened = await links.openUrl(SHORTCUTS_URL);
      if (!isOpened) showToast({ kind: 'error', message: t('captureSetup.guide.missingShortcuts') });
    },
  };
}

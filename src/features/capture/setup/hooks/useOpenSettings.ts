import type { Action } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

export function useOpenSettings(): Action {
  const { t } = useTranslation();
  return { label: t('common.actions.openSettings'), onPress: useServices().links.openAppSettings };
}

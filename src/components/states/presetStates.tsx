import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { EmptyMessage, type EmptyMessageProps } from './EmptyMessage';

interface RetryStateProps {
  title?: string;
  message?: string;
  onRetry: AsyncHandler;
}

export function NoResultsState({
  message,
  ...actions
}: Partial<Pick<EmptyMessageProps, 'message' | 'action' | 'secondaryAction'>>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon={Search}
      tint="neutral"
      title={t('common.states.noResultsTitle')}
      message={message ?? t('common.states.noResultsMessage')}
      {...actions}
    />
  );
}

export function ErrorState({ title, message, onRetry }: RetryStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon={TriangleAlert}
      tint="red"
      title={title ?? t('common.states.errorTitle')}
      message={message ?? t('common.states.errorMessage')}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

export function NeedsConnectionState({ message, onRetry }: Omit<RetryStateProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon={CloudOff}
      tint="neutral"
      scene="progress"
      title={t('common.states.needsConnectionTitle')}
      message={message ?? t('common.states.needsConnectionMessage')}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

/** Its button opens the phone's settings. `secondaryAction` is the way to continue without the permission. */
export function PermissionDeniedState(props: Omit<EmptyMessageProps, 'action'>): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <EmptyMessage
      tint="amber"
      action={{ label: t('common.actions.openSettings'), onPress: links.openAppSettings }}
      {...props}
    />
  );
}

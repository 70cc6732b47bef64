import { ApiError } from '@safi/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { EmptyMessage, ErrorState, LoadingState, NeedsConnectionState, useIsOnline } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import type { SearchArea } from '../hooks/useSearchArea';

function MissingAreaState({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const reason = area.locationStatus === 'denied' ? 'denied' : 'unavailable';
  const recoveryActions = {
    denied: { label: t('common.actions.openSettings'), onPress: links.openAppSettings },
    unavailable: { label: t('common.actions.retry'), onPress: area.selectDevicePosition },
  };
  return (
    <EmptyMessage
      icon={MapPinOff}
      tint="amber"
      title={t(`places.${reason}.title`)}
      message={t(`places.${reason}.message`)}
      action={{ label: t('places.chooseCity'), onPress: () => area.setPickerOpen(true) }}
      secondaryAction={recoveryActions[reason]}
    />
  );
}

/** Explains why `lookup` has no data yet. */
export function LookupState({ area, lookup }: { area: SearchArea; lookup: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorCode = lookup.error instanceof ApiError ? lookup.error.code : undefined;
  const retryLookup = (): unknown => area.position && lookup.refetch();

  if (!area.position && !area.isLocating) return <MissingAreaState area={area} />;
  // The code `network` also covers a server that crashed, so only the phone's own status means offline.
  if (!isOnline) return <NeedsConnectionState onRetry={retryLookup} />;
  if (!lookup.isError) return <LoadingState hasHero rowCount={4} />;
  return (
    <ErrorState
      message={t(errorCode === 'rateLimited' ? 'places.rateLimited' : 'places.failed')}
      onRetry={retryLookup}
    />
  );
}

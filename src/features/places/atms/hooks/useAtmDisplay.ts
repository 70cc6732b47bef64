import type { MarkedAtm } from '@safi/core/places';

import { showToast } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useFormatDistance } from '../../hooks/useFormatDistance';

interface AtmDisplay {
  name: string;
  distance: string;
  openDirections: () => Promise<void>;
}

export function useAtmDisplay({ name, nameAr, latitude, longitude, distanceKm }: MarkedAtm): AtmDisplay {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const formatDistance = useFormatDistance();
  const { links } = useServices();

  async function openDirections(): Promise<void> {
    const isOpened = await links.openDirections({ latitude, longitude });
    if (!isOpened) showToast({ kind: 'error', message: t('atms.noMapsApp') });
  }

  return {
    name: formatName({ name: name ?? t('atms.unnamed'), nameAr }),
    distance: formatDistance(distanceKm),
    openDirections,
  };
}

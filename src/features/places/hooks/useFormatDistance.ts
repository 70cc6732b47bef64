import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

const MILE_COUNTRIES = ['GB', 'US'];
const KM_PER_MILE = 1.609344;

function formatTenths(value: number): string {
  return String(Math.max(0.1, Number(value.toFixed(value < 10 ? 1 : 0))));
}

export function useFormatDistance(): (distanceKm: number) => string {
  const { t } = useTranslation();
  const { country } = usePersonalAccountData().profile;

  return (distanceKm) => {
    if (MILE_COUNTRIES.includes(country))
      return t('places.miles', { distance: formatTenths(distanceKm / KM_PER_MILE) });
    // The search position is rounded, so a finer distance would be false precision.
    const meters = Math.max(100, Math.round(distanceKm * 10) * 100);
    if (meters < 1000) return t('places.meters', { distance: meters });
    return t('places.kilometers', { distance: formatTenths(distanceKm) });
  };
}

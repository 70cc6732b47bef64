import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { Chip } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { SearchArea } from '../hooks/useSearchArea';
import { CityPickerSheet } from './CityPickerSheet';

/** Names the search area, and holds the picker that changes it. */
export function AreaChip({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { city, position, isLocating } = area;
  return (
    <>
      {(position !== undefined || isLocating) && (
        <Chip
          icon={city ? MapPin : LocateFixed}
          label={city ? formatName(city) : t(isLocating ? 'places.locating' : 'places.nearYou')}
          trailingIcon={ChevronDown}
          onPress={() => area.setPickerOpen(true)}
        />
      )}
      <CityPickerSheet area={area} />
    </>
  );
}

import { markOwnBankAtms, SEARCH_RADIUS_KM } from '@safi/core/places';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow, EmptyMessage, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { AreaChip } from '../../components/AreaChip';
import { CatalogCredit } from '../../components/CatalogCredit';
import { LookupState } from '../../components/LookupState';
import { useAreaLookup } from '../../hooks/useAreaLookup';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { useSearchArea } from '../../hooks/useSearchArea';
import { AtmList } from './AtmList';

const MAX_LISTED_ATM_COUNT = 15;

/** The content of both the sheet and the screen. */
export function NearbyAtms(): ReactNode {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { wallets, profile } = usePersonalAccountData();
  const area = useSearchArea();
  const isApproximate = useServices().deviceInfo.platform === 'android' && !area.city;
  const lookup = useAreaLookup('findAtms', area.position && { position: area.position });
  const [isOwnBankOnly, setIsOwnBankOnly] = useState(false);

  const atms = markOwnBankAtms(lookup.data?.atms ?? [], wallets, profile.country);
  const ownBankAtms = atms.filter(({ isOwnBank }) => isOwnBank);
  const hasOwnBankAtm = ownBankAtms.length > 0;
  const listedAtms = (isOwnBankOnly && hasOwnBankAtm ? ownBankAtms : atms).slice(0, MAX_LISTED_ATM_COUNT);

  function renderResult(): ReactNode {
    if (!lookup.data || !area.position) return <LookupState area={area} lookup={lookup} />;
    if (atms.length > 0) return <AtmList atms={listedAtms} center={area.position} isCityCenter={Boolean(area.city)} />;
    return (
      <EmptyMessage
        icon={MapPin}
        tint="teal"
        title={t('atms.empty.title')}
        message={t('atms.empty.message', { distance: formatDistance(SEARCH_RADIUS_KM) })}
        action={{ label: t('places.chooseAnotherCity'), onPress: () => area.setPickerOpen(true) }}
      />
    );
  }

  return (
    <>
      <ChipRow>
        <AreaChip area={area} />
        {hasOwnBankAtm && (
          <Chip
            icon={Landmark}
            label={t('atms.ownBankOnly')}
            isSelected={isOwnBankOnly}
            onPress={() => setIsOwnBankOnly(!isOwnBankOnly)}
          />
        )}
      </ChipRow>
      {isApproximate && atms.length > 0 && <Text variant="caption">{t('atms.approximate')}</Text>}
      {renderResult()}
      <CatalogCredit source={lookup.data?.catalogSource} />
    </>
  );
}

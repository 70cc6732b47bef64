import { getCountry, searchCities, type City } from '@safi/core/reference';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Icon, ItemRow, NoResultsState, RowGroup, RowGroupItem, SearchInput, Sheet, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import type { SearchArea } from '../hooks/useSearchArea';

function getCityId({ name, latitude, longitude }: City): string {
  return [name, latitude, longitude].join();
}

function CityRow({ city, area }: { city: City; area: SearchArea }): ReactNode {
  const { formatDetails, formatName } = useFormatter();
  const country = getCountry(city.country);
  const isSelected = area.city !== undefined && getCityId(area.city) === getCityId(city);
  return (
    <ItemRow
      role="radio"
      aria-checked={isSelected}
      icon={MapPin}
      tint="neutral"
      title={formatName(city)}
      subtitle={formatDetails(city.state, country && formatName(country))}
      accessory={isSelected && <Icon icon={Check} color="link" />}
      onPress={() => area.selectCity(city)}
    />
  );
}

function CitySearch({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation();
  const { country } = usePersonalAccountData().profile;
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(query, country), [query, country]);
  return (
    <>
      <SearchInput value={query} onChangeText={setQuery} placeholder={t('places.searchCities')} />
      {query === '' && (
        <RowGroup>
          <ItemRow
            icon={LocateFixed}
            tint="blue"
            title={t('places.useLocation')}
            titleColor="link"
            onPress={area.selectDevicePosition}
          />
        </RowGroup>
      )}
      <FlatList
        data={cities}
        keyExtractor={getCityId}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={<NoResultsState message={t('places.noCity')} />}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === cities.length - 1}>
            <CityRow city={item} area={area} />
          </RowGroupItem>
        )}
      />
      <Text variant="caption" align="center">
        {t('places.cityCredit')}
      </Text>
    </>
  );
}

export function CityPickerSheet({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation();
  const { locationStatus = 'found' } = area;
  return (
    <Sheet
      isOpen={area.isPickerOpen}
      onClose={() => area.setPickerOpen(false)}
      title={t('places.chooseCity')}
      subtitle={locationStatus === 'found' ? undefined : t(`places.${locationStatus}.title`)}
      isScrollable={false}
    >
      <CitySearch area={area} />
    </Sheet>
  );
}

import { roundCoordinates, SEARCH_DECIMAL_COUNT } from '@safi/core/places';
import { citySchema, type City, type Coordinates } from '@safi/core/reference';
import { useState } from 'react';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { defineLocalValue, useLocalValue } from '@/preferences';
import type { PositionResult } from '@/services/location';
import { useServices } from '@/services/services';
import { createAccountStore } from '@/session';
import { useRecordStore } from '@/storage';
import { useDevicePosition } from './useDevicePosition';

export interface SearchArea {
  /** Rounded, so it may leave the phone. Undefined while locating, and when there is neither a position nor a city. */
  position: Coordinates | undefined;
  /** Set when `position` is the centre of a city. */
  city: City | undefined;
  isLocating: boolean;
  locationStatus: PositionResult['status'] | undefined;
  isPickerOpen: boolean;
  setPickerOpen: (isOpen: boolean) => void;
  selectCity: (city: City) => Promise<void>;
  selectDevicePosition: () => Promise<void>;
}

const savedCityValue = defineLocalValue('searchCity', citySchema.nullable(), null);

/** A chosen city overrides the phone's position until the app restarts, and is the fallback after that. */
const useAreaStore = createAccountStore(() => ({ isCityPreferred: false }));

export function useSearchArea(): SearchArea {
  const { t } = useTranslation();
  const { links } = useServices();
  const savedCity = useLocalValue(savedCityValue, useRecordStore().userId);
  const isCityPreferred = useAreaStore((state) => state.isCityPreferred);
  const { result, refreshPosition } = useDevicePosition();
  const [isPickerRequested, setPickerOpen] = useState<boolean>();

  const devicePosition = result?.status === 'found' ? result.coordinates : undefined;
  const hasLocationFailed = result !== undefined && !devicePosition;
  const city = isCityPreferred || hasLocationFailed ? (savedCity.value ?? undefined) : undefined;
  const center = city ?? devicePosition;
  const isLocating = !center && !(hasLocationFailed && savedCity.isLoaded);

  async function selectCity(nextCity: City): Promise<void> {
    await savedCity.updateValue(() => nextCity);
    useAreaStore.setState({ isCityPreferred: true });
    setPickerOpen(false);
  }

  async function selectDevicePosition(): Promise<void> {
    const { status } = await refreshPosition();
    if (status !== 'found') {
      const action = { label: t('places.settings'), onPress: links.openAppSettings };
      showToast({ kind: 'info', message: t(`places.${status}.title`), action });
      return;
    }
    useAreaStore.setState({ isCityPreferred: false });
    setPickerOpen(false);
  }

  return {
    position: center && roundCoordinates(center, SEARCH_DECIMAL_COUNT),
    city,
    isLocating,
    locationStatus: result?.status,
    // Until the user opens or closes it, the picker is open exactly when there is nowhere to search.
    isPickerOpen: isPickerRequested ?? (!center && !isLocating),
    setPickerOpen,
    selectCity,
    selectDevicePosition,
  };
}

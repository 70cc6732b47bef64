import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { Sheet, type SheetAction } from '@/components';
import { useTranslation } from '@/i18n';
import { NearbyAtms } from '../components/NearbyAtms';

/** Returns the action for a cash withdrawal, and undefined for any other `movement`. */
export function useNearbyAtmsAction(movement: { type: string } | undefined): SheetAction | undefined {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (movement?.type !== 'atm') return undefined;
  return {
    label: t('atms.title'),
    icon: MapPin,
    onPress: () => setIsOpen(true),
    sheet: (
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('atms.title')}>
        <NearbyAtms />
      </Sheet>
    ),
  };
}

import type { MarkedAtm } from '@safi/core/places';
import type { Coordinates } from '@safi/core/reference';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, IconButton, ItemRow, RowGroup, StatusPill, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAtmDisplay } from '../hooks/useAtmDisplay';
import { AtmRadar } from './AtmRadar';

function NearestAtmCard({ atm, label, children }: { atm: MarkedAtm; label: string; children: ReactNode }): ReactNode {
  const { name, distance, openDirections } = useAtmDisplay(atm);
  const isStacked = useIsStacked();
  return (
    <GradientCard onPress={openDirections} className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="callout" color="onPrimary">
          {label}
        </Text>
        <Text variant="display" color="onPrimary">
          {distance}
        </Text>
        <Text variant="bodyStrong" color="onPrimary" numberOfLines={2}>
          {name}
        </Text>
      </View>
      {!isStacked && children}
    </GradientCard>
  );
}

function AtmRow({ atm }: { atm: MarkedAtm }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { name, distance, openDirections } = useAtmDisplay(atm);
  return (
    <ItemRow
      icon={atm.isOwnBank ? Landmark : Banknote}
      tint={atm.isOwnBank ? 'green' : 'neutral'}
      title={name}
      subtitle={formatDetails(
        distance,
        atm.isAlwaysOpen && t('atms.alwaysOpen'),
        atm.acceptsDeposits && t('atms.acceptsDeposits'),
      )}
      control={
        <IconButton
          icon={Navigation}
          color="link"
          accessibilityLabel={t('atms.directions', { name, distance })}
          onPress={openDirections}
        />
      }
    >
      {atm.isOwnBank && (
        <View className="flex-row">
          <StatusPill tint="green" label={t('atms.ownBank')} />
        </View>
      )}
    </ItemRow>
  );
}

interface AtmListProps {
  /** Nearest first. */
  atms: readonly MarkedAtm[];
  center: Coordinates;
  isCityCenter: boolean;
}

export function AtmList({ atms, center, isCityCenter }: AtmListProps): ReactNode {
  const { t } = useTranslation();
  const [nearestAtm] = atms;
  return (
    <>
      {nearestAtm && (
        <NearestAtmCard atm={nearestAtm} label={t(isCityCenter ? 'atms.nearestToCenter' : 'atms.nearest')}>
          <AtmRadar center={center} atms={atms} />
        </NearestAtmCard>
      )}
      <RowGroup>
        {atms.map((atm) => (
          <AtmRow key={atm.id} atm={atm} />
        ))}
      </RowGroup>
    </>
  );
}

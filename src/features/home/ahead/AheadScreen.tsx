import { getForecast, MAX_FORECAST_DAY_COUNT } from '@safi/core/home';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { Chip, ItemRow, PickerSheet, RowGroup, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { ForecastEvents } from './ForecastEvents';
import { ForecastNotices, NoBalanceMessage } from './ForecastNotices';
import { ForecastChart, ForecastHeadline } from './ForecastSummary';

const HORIZONS = ['payday', 'month', 'quarter'] as const;
const DAY_COUNT_BY_HORIZON = { payday: undefined, month: 30, quarter: MAX_FORECAST_DAY_COUNT };

type Horizon = (typeof HORIZONS)[number];

export function AheadScreen(): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked, openPro } = useProFeature('forecast');
  const [selectedHorizon, setSelectedHorizon] = useState<Horizon>('month');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const horizon = isUnlocked ? selectedHorizon : 'payday';
  const forecast = getForecast(useAccountData(), useToday(), DAY_COUNT_BY_HORIZON[horizon]);
  const isAvailable = (value: Horizon): boolean => isUnlocked || value === 'payday';

  if (!forecast.hasBalance) {
    return (
      <Screen title={t('ahead.title')}>
        <NoBalanceMessage forecast={forecast} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('ahead.title')}
      actions={
        <Chip label={t(`ahead.horizon.${horizon}`)} trailingIcon={ChevronDown} onPress={() => setIsPickerOpen(true)} />
      }
    >
      <ForecastHeadline forecast={forecast} />
      <ForecastChart key={horizon} forecast={forecast} />
      <ForecastNotices forecast={forecast} />
      <ForecastEvents events={forecast.events} />
      {!isUnlocked && (
        <RowGroup>
          <ItemRow
            icon={CalendarRange}
            tint="blue"
            title={t('ahead.pro.title')}
            subtitle={t('ahead.pro.subtitle')}
            hasChevron
            onPress={openPro}
          />
        </RowGroup>
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('ahead.horizon.title')}
        value={horizon}
        options={HORIZONS.map((value) => ({
          value,
          label: t(`ahead.horizon.${value}`),
          description: isAvailable(value) ? undefined : t('ahead.pro.subtitle'),
        }))}
        onSelect={(value) => (isAvailable(value) ? setSelectedHorizon(value) : openPro())}
      />
    </Screen>
  );
}

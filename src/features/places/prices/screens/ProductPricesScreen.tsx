import { comparePrices } from '@safi/core/places';
import Barcode from 'lucide-react-native/icons/barcode';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';

import { Button, ChipRow, EmptyMessage, ItemRow, RowGroup, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { AreaChip } from '../../components/AreaChip';
import { CatalogCredit } from '../../components/CatalogCredit';
import { LookupState } from '../../components/LookupState';
import { useAreaLookup } from '../../hooks/useAreaLookup';
import { useSearchArea } from '../../hooks/useSearchArea';
import { FlagButton } from '../components/FlagButton';
import { FlagPriceSheet, type ShopperName } from '../components/FlagPriceSheet';
import { PriceList } from '../components/PriceList';
import { ReportPriceSheet } from '../components/ReportPriceSheet';

export function ProductPricesScreen({ route }: ScreenProps<'ProductPrices'>): ReactNode {
  const { barcode } = route.params;
  const { t } = useTranslation();
  const area = useSearchArea();
  const { position } = area;
  const lookup = useAreaLookup('findPrices', position && { barcode, position });
  const [isReportOpen, setIsReportOpen] = useState(false);
  const [flaggedName, setFlaggedName] = useState<ShopperName>();
  const { productName, productReportKey, quotes = [], catalogSource } = lookup.data ?? {};
  const comparison = comparePrices(quotes);
  const refreshPrices = (): Promise<unknown> => lookup.refetch();

  return (
    <Screen
      title={t('prices.resultsTitle')}
      hasOfflineBanner={false}
      onRefresh={position && refreshPrices}
      footer={
        lookup.data && <Button icon={Plus} label={t('prices.report.title')} onPress={() => setIsReportOpen(true)} />
      }
    >
      <ChipRow>
        <AreaChip area={area} />
      </ChipRow>
      <RowGroup>
        <ItemRow icon={Barcode} tint="purple" title={productName ?? t('prices.unnamedProduct')} subtitle={barcode}>
          {productName !== undefined && productReportKey !== undefined && (
            <FlagButton name={productName} reportKey={productReportKey} onFlag={setFlaggedName} />
          )}
        </ItemRow>
      </RowGroup>
      {!lookup.data && <LookupState area={area} lookup={lookup} />}
      {lookup.data && !comparison && (
        <EmptyMessage
          icon={Tag}
          tint="green"
          title={t('prices.empty.title')}
          message={t('prices.empty.message')}
          action={{ label: t('places.chooseAnotherCity'), onPress: () => area.setPickerOpen(true) }}
        />
      )}
      {comparison && <PriceList comparison={comparison} catalogName={catalogSource?.name} onFlag={setFlaggedName} />}
      <CatalogCredit source={catalogSource} />
      {flaggedName && position && (
        <FlagPriceSheet
          {...flaggedName}
          barcode={barcode}
          position={position}
          onFlagged={refreshPrices}
          onClose={() => setFlaggedName(undefined)}
        />
      )}
      {isReportOpen && position && (
        <ReportPriceSheet
          barcode={barcode}
          productName={productName}
          position={position}
          city={area.city}
          areaCurrency={comparison?.lowestQuote.currency}
          onReported={refreshPrices}
          onClose={() => setIsReportOpen(false)}
        />
      )}
    </Screen>
  );
}

import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import type { Action } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Returns the action for a grocery purchase, and undefined for any other category. */
export function useComparePricesAction(categoryId: string | undefined): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (categoryId !== 'groceries') return undefined;
  return { label: t('prices.title'), icon: ScanBarcode, onPress: () => navigation.navigate('PriceCompare') };
}

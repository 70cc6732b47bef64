import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Button, Screen, TextField, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Viewfinder } from '../components/Viewfinder';
import { barcodeFormSchema } from '../formSchemas';

const MAX_BARCODE_INPUT_LENGTH = 24;

export function PriceCompareScreen({ navigation }: ScreenProps<'PriceCompare'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(barcodeFormSchema, { barcode: '' });

  function openPrices(barcode: string): void {
    form.reset();
    navigation.navigate('ProductPrices', { barcode });
  }
  const submitBarcode = form.handleSubmit(({ barcode }) => openPrices(barcode));

  return (
    <Screen
      title={t('prices.title')}
      footer={<Button icon={Search} label={t('prices.barcode.submit')} onPress={submitBarcode} />}
    >
      <Viewfinder onBarcode={openPrices} />
      <TextField
        control={form.control}
        name="barcode"
        label={t('prices.barcode.label')}
        hint={t('prices.barcode.hint')}
        keyboardType="number-pad"
        returnKeyType="search"
        maxLength={MAX_BARCODE_INPUT_LENGTH}
        onSubmitEditing={() => void submitBarcode()}
      />
    </Screen>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, RowGroup, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useFlagActions } from '../../hooks/useFlagActions';

export function NormalMerchantsRow(): ReactNode {
  const { t } = useTranslation();
  const { setMerchantNormal } = useFlagActions();
  const { normalMerchants } = useAccountData();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('insights.normal.title');
  const names = normalMerchants.map(({ name }) => name).sort();

  return (
    <>
      <ItemRow
        icon={BellOff}
        tint="neutral"
        title={title}
        value={String(names.length)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} subtitle={t('insights.normal.message')}>
        <RowGroup>
          {names.map((name) => (
            <ItemRow
              key={name}
              icon={Store}
              tint="neutral"
              title={name}
              control={
                <Button
                  variant="tonal"
                  size="small"
                  label={t('insights.normal.unmark')}
                  onPress={() => setMerchantNormal(name, false)}
                />
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components';
import { getPreviewBalance, WalletCardFace, WalletFields, type WalletForm } from '@/features/wallets';
import { useTranslation } from '@/i18n';
import { StepScreen } from './StepScreen';

export function WalletStep({ form, onFinish }: { form: WalletForm; onFinish: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const values = { ...form.getValues(), ...useWatch({ control: form.control }) };

  return (
    <StepScreen step="wallet" footer={<Button label={t('onboarding.wallet.finish')} onPress={onFinish} />}>
      <WalletCardFace
        name={values.name.trim() || t('onboarding.wallet.unnamed')}
        type={values.type}
        currency={values.currency}
        last4={values.type === 'cash' ? undefined : values.last4[0]}
        balanceMinor={getPreviewBalance(values)}
      />
      <WalletFields form={form} />
    </StepScreen>
  );
}

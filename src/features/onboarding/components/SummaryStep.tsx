import { buildDraftAccount } from '@safi/core/account';
import type { NewAccount } from '@safi/core/ledger';
import { useState, type ReactNode } from 'react';

import { SetupFlow, type SetupSource } from '@/features/capture';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

export interface SummaryParams {
  account: NewAccount;
  source: SetupSource;
}

interface SummaryStepProps extends SummaryParams {
  onType: () => void;
  onCancel: () => void;
}

export function SummaryStep({ account, source, onType, onCancel }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [data] = useState(() => buildDraftAccount(account, clock.getNow()));
  return (
    <SetupFlow
      data={data}
      source={source}
      newAccount={account}
      emptyAction={{ label: t('onboarding.start.type'), onPress: onType }}
      onCancel={onCancel}
    />
  );
}

import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { UnconfiguredApp } from '@/shell/UnconfiguredApp';

export function UnconfiguredPage(): ReactNode {
  return <UnconfiguredApp services={useServices()} missingVariableNames={['FIREBASE_API_KEY', 'FIREBASE_APP_ID']} />;
}

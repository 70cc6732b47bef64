import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { StartStage } from '../components/StartStage';
import { WalletStage } from '../components/WalletStage';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const file = route.params?.file;
  return file ? <WalletStage file={file} /> : <StartStage />;
}

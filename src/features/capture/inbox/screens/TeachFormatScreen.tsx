import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { HandledCapture } from '../components/HandledCapture';
import { FormatTeacher } from '../components/teach/FormatTeacher';
import { useOpenedCapture } from '../hooks/useOpenedCapture';

export function TeachFormatScreen({ route }: ScreenProps<'TeachFormat'>): ReactNode {
  const capture = useOpenedCapture(route.params.captureId);
  return capture?.state === 'failed' ? <FormatTeacher capture={capture} /> : <HandledCapture />;
}

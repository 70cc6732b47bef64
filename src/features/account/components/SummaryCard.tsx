import type { ReactNode } from 'react';

import { Card, Text } from '@/components';

interface SummaryCardProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function SummaryCard({ illustration, title, message }: SummaryCardProps): ReactNode {
  return (
    <Card className="items-center py-6">
      {illustration}
      <Text role="heading" aria-live="polite" variant="heading" align="center" className="mt-4">
        {title}
      </Text>
      <Text variant="callout" color="secondary" align="center" className="mt-1 max-w-[300px]">
        {message}
      </Text>
    </Card>
  );
}

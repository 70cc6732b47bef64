import type { ReactNode } from 'react';

import { Card, ItemRow, ProgressBar } from '@/components';
import { useFormatter } from '@/i18n';

export function ProgressCard({ title, detail, ratio }: { title: string; detail?: string; ratio: number }): ReactNode {
  const { formatPercent } = useFormatter();
  return (
    <Card className="gap-2">
      <ItemRow isFlush title={title} subtitle={detail} value={formatPercent(ratio)} />
      <ProgressBar ratio={ratio} tint="blue" accessibilityLabel={title} />
    </Card>
  );
}

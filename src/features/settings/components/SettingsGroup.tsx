import type { PropsWithChildren, ReactNode } from 'react';

import { RowGroup, SectionHeader, Text } from '@/components';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

/** Each part is a direct child of the screen's column. */
export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
    </>
  );
}

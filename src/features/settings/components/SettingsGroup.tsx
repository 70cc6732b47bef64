import type { PropsWithChildren, ReactNode } from 'react';

import { ListCard, SectionHeader, Text } from '../../../components';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

/** Each part is a direct child of the screen's column. */
export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
      {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { Button, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';

const PAGE_SIZE = 24;

interface PagedRowGroupProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Renders a long list one page at a time, with a button for the next page. */
export function PagedRowGroup<Item>({ items, renderItem }: PagedRowGroupProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, rowCount).map(renderItem)}</RowGroup>
      {items.length > rowCount && (
        <Button variant="plain" label={t('plans.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { Button, ListCard } from '../../components';
import { useTranslation } from '../../i18n';

const PAGE_SIZE = 24;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Renders a long list one page at a time, with a button for the next page. */
export function PagedListCard<Item>({ items, renderItem }: PagedListCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>{items.slice(0, rowCount).map(renderItem)}</ListCard>
      {items.length > rowCount && (
        <Button variant="plain" label={t('plans.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </>
  );
}

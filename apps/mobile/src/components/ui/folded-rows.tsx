import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyHint } from '@/components/ui/empty-hint';
import { RowGroup, ListRow } from '@/components/ui/list-row';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface Props<Item> {
  items: readonly Item[];
  /** Shown in place of no rows. */
  empty?: string;
  children: (item: Item, place: number) => ReactNode;
}

/** A log inside a page: its first rows, and more on request. */
export function FoldedRows<Item>({ items, empty, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);

  if (items.length === 0) {
    return <EmptyHint message={empty} />;
  }

  return (
    <RowGroup>
      {items.slice(0, shown).map((item, place) => children(item, place))}
      {items.length > shown && (
        <ListRow
          title={t('action.showMore')}
          tone="accent"
          chevron={false}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </RowGroup>
  );
}

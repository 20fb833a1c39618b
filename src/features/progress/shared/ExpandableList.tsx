import type { ReactElement } from 'react';
import { useState } from 'react';

import { ListGroup, TextButton } from '../../../components';
import { t } from '../../../i18n';

const PAGE_SIZE = 25;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Returns a row with its own `key`. */
  renderItem: (item: Item) => ReactElement;
}

export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <ListGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <TextButton
          icon="chevron-down"
          label={t('progress.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

import type { PropsWithChildren } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Divider } from '../layout/Divider';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="list">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a ListGroup, for virtualized lists, whose rows have no common parent. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xxs,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));

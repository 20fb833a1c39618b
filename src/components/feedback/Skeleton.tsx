import type { PropsWithChildren } from 'react';
import type { DimensionValue } from 'react-native';
import { View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, radius } from '../../theme';
import { ListGroup } from '../content/ListGroup';
import { Column, Row } from '../layout/Flex';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  radius?: keyof typeof radius;
}

export function Skeleton({
  height = 12,
  width = '100%',
  radius: radiusName = 'small',
}: SkeletonProps) {
  const styles = useStyles();
  return <View style={[styles.block, { height, width, borderRadius: radius[radiusName] }]} />;
}

/** Announces the skeletons inside it as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  return (
    <Column gap="gap" accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

export function RowSkeleton() {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <Skeleton width={42} height={42} radius="tile" />
      <Column fill gap="sm">
        <Skeleton width="60%" />
        <Skeleton width="40%" height={10} />
      </Column>
      <Skeleton width={52} height={22} />
    </Row>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowSkeleton key={index} />
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.surfaceInset },
  row: { height: 64 },
}));

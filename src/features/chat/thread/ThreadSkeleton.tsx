import { Card, Column, RowSkeleton, Skeleton, SkeletonGroup, Spacer } from '../../../components';

export function ThreadSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="flex-end">
        <Skeleton width="62%" height={41} radius="card" />
      </Column>
      <Skeleton width="90%" />
      <Skeleton width="55%" />
      <Card variant="list">
        <RowSkeleton />
      </Card>
      <Spacer />
    </SkeletonGroup>
  );
}

import { Card, Skeleton, SummaryCard } from '../../../components';

interface CardSkeletonProps {
  isSummary?: boolean;
  fill?: boolean;
  bodyHeight: number;
}

/** The outline that Progress cards share: an overline, a number and a chart or bar. */
export function CardSkeleton({ isSummary, fill, bodyHeight }: CardSkeletonProps) {
  const Container = isSummary ? SummaryCard : Card;
  return (
    <Container gap="gap" fill={fill}>
      <Skeleton width="42%" />
      <Skeleton width={90} height={isSummary ? 28 : 22} />
      <Skeleton height={bodyHeight} />
    </Container>
  );
}

import type { PropsWithChildren } from 'react';

import { Column, MetricValue, ProgressRing, Row, SummaryCard, Text } from '../../../components';
import { formatNumber } from '../../../lib';

interface SummaryLayoutProps extends PropsWithChildren {
  label: string;
  value: number;
  target: number | undefined;
  /** The line below the value, inside the ring. */
  caption: string;
  onPress: () => void;
}

/** A ring of `value` against `target`, with its details beside it. */
export function SummaryLayout({
  label,
  value,
  target,
  caption,
  onPress,
  children,
}: SummaryLayoutProps) {
  return (
    <SummaryCard onPress={onPress}>
      <Row gap="page">
        <ProgressRing progress={target ? value / target : 0} accessibilityLabel={label}>
          <MetricValue value={formatNumber(value, 0)} align="center" />
          <Text variant="footnote" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {caption}
          </Text>
        </ProgressRing>
        <Column fill gap="sm">
          {children}
        </Column>
      </Row>
    </SummaryCard>
  );
}

import type { PropsWithChildren } from 'react';

import {
  Column,
  MetricValue,
  ProgressRing,
  Row,
  SummaryCard,
  Text,
  useFittingFontScale,
  useIsNarrowWindow,
} from '../../../components';
import { formatNumber, MISSING_VALUE } from '../../../lib';

interface SummaryLayoutProps extends PropsWithChildren {
  label: string;
  /** Undefined when nothing is logged. */
  value: number | undefined;
  fractionDigits?: number;
  target: number | undefined;
  /** The line below the value, inside the ring. */
  caption: string;
  onPress: () => void;
}

/** A ring of `value` against `target`, with its details beside it. */
export function SummaryLayout({
  label,
  value,
  fractionDigits = 0,
  target,
  caption,
  onPress,
  children,
}: SummaryLayoutProps) {
  const isNarrow = useIsNarrowWindow();
  const maxFontScale = useFittingFontScale();
  const valueText = value === undefined ? MISSING_VALUE : formatNumber(value, fractionDigits);
  return (
    <SummaryCard onPress={onPress}>
      <Row gap={isNarrow ? 'card' : 'page'}>
        <ProgressRing
          progress={value && target ? value / target : 0}
          accessibilityLabel={`${label}, ${valueText} ${caption}`}
        >
          <MetricValue value={valueText} align="center" />
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
          >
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

import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import type { Action } from '../buttons/TextButton';
import { TextButton } from '../buttons/TextButton';
import { Row } from '../layout/Flex';
import { Text } from '../Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
  /** `page` sits between children of a ScrollContent; `list` is for a parent with no gap. */
  variant?: 'page' | 'list';
}

export function SectionHeader({ title, detail, action, variant = 'page' }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={[styles.header, styles[variant]]}>
      <Text variant="overline" color="textSecondary" role="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" align="right">
          {detail}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  // The row is a full touch target high, so it takes over the parent's gaps.
  page: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  list: { marginTop: spacing.xs },
});

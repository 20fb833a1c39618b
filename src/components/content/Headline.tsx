import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from '../layout/Flex';
import { useIsNarrowWindow } from '../layout/windowSize';
import { Text } from '../Text';

interface HeadlineProps {
  text: string;
  /** The second line, in the brand color. */
  accentText: string;
  description?: string;
  variant?: 'display' | 'title';
}

export function Headline({
  text,
  accentText,
  description,
  variant: preferredVariant = 'display',
}: HeadlineProps) {
  const variant = useIsNarrowWindow() ? 'title' : preferredVariant;
  return (
    <Column gap="gap" style={description ? styles.described : undefined}>
      <Text variant={variant} role="heading">
        {`${text}\n`}
        <Text variant={variant} color="brand">
          {accentText}
        </Text>
      </Text>
      {description ? <Text color="textSecondary">{description}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ described: { paddingBottom: spacing.xs } });

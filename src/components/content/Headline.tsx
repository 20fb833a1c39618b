import { useWindowDimensions } from 'react-native';

import { Column } from '../layout/Flex';
import { Text } from '../Text';

const MIN_WIDTH_FOR_DISPLAY_TYPE = 360;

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
  const variant =
    useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TYPE ? 'title' : preferredVariant;
  return (
    <Column gap="gap">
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

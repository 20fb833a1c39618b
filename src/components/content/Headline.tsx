import { Column } from '../layout/Flex';
import { Text } from '../Text';

interface HeadlineProps {
  text: string;
  /** The second line, in the brand color. */
  accentText: string;
  description?: string;
  variant?: 'display' | 'title';
}

export function Headline({ text, accentText, description, variant = 'display' }: HeadlineProps) {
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

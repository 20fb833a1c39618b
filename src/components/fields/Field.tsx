import type { PropsWithChildren } from 'react';

import { Column } from '../layout/Flex';
import { Text } from '../Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, fill, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="sm" fill={fill}>
      {label ? (
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

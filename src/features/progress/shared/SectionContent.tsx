import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ScrollContent } from '../../../components';
import { spacing } from '../../../theme';

/** The scrolling body below the Progress screen's tabs. */
export function SectionContent({ children, ...scrollProps }: ComponentProps<typeof ScrollContent>) {
  return (
    <ScrollContent {...scrollProps}>
      <Column gap="gap" style={styles.content}>
        {children}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.card },
});

import type { FlexStyle, ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { SpacingName } from '../../theme';
import { spacing } from '../../theme';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space along the parent's main axis. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({ gap = 'gap', align = 'center', style, ...flexProps }: FlexProps) {
  return <Column {...flexProps} gap={gap} align={align} style={[styles.row, style]} />;
}

export function Spacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spacer: { flexGrow: 1 },
});

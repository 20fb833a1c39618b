import { View } from 'react-native';

import { Column, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';

export function Viewfinder({ caption }: { caption: string }) {
  const styles = useStyles();
  return (
    <Column fill align="center" gap="lg" style={styles.container}>
      <View style={styles.frame}>
        <View style={styles.scanLine} />
      </View>
      <View style={styles.caption}>
        <Text variant="captionStrong" aria-live="polite" align="center">
          {caption}
        </Text>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingTop: 45, paddingHorizontal: spacing.page, pointerEvents: 'none' },
  frame: {
    width: '100%',
    maxWidth: 280,
    height: 150,
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    borderRadius: radius.summaryCard,
  },
  scanLine: {
    height: 2,
    borderRadius: radius.full,
    backgroundColor: colors.brand,
    boxShadow: `0 0 12px 2px ${colors.brand}`,
  },
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));

import { Icon, Text, Touchable } from '../../../components';
import type { EntryKind } from '../../../entries';
import { t } from '../../../i18n';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { KIND_ICONS } from '../summary/formatting';

export function KindTile({ kind, onPress }: { kind: EntryKind; onPress: () => void }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={KIND_ICONS[kind]} size={24} />
      <Text variant="captionStrong" align="center">
        {t(`logbook.kinds.${kind}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

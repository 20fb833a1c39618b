import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { IconTile } from '../content/IconTile';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Column } from '../layout/Flex';
import { useIsNarrowWindow } from '../layout/windowSize';
import { Text } from '../Text';

const SELECTED_BORDER_WIDTH = 2;

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ title, description, icon, isSelected, onPress }: OptionCardProps) {
  const styles = useStyles();
  const borderWidth = isSelected ? SELECTED_BORDER_WIDTH : sizes.border;
  const padding = (useIsNarrowWindow() ? spacing.gap : spacing.lg) + sizes.border - borderWidth;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { padding, borderWidth }, isSelected && styles.selected]}
    >
      {icon && <IconTile name={icon} />}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={24} color="brand" />}
      {!isSelected && !icon && <Icon name="ellipse-outline" size={24} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand },
}));

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_INSET = sizes.floatingButton + spacing.lg * 2;

interface FloatingAddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingAddButton(props: FloatingAddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));

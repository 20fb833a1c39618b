import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { useIsNarrowWindow } from '../layout/windowSize';
import { Text } from '../Text';
import type { SelectionProps } from './option';

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="tablist" style={styles.tabList}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !isNarrow && styles.equalWidth]}
          >
            <Text
              variant="tab"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabList: {
    flexDirection: 'row',
    paddingHorizontal: spacing.page,
    borderBottomWidth: sizes.border,
    borderColor: colors.outline,
  },
  equalWidth: { flexBasis: 0 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -sizes.border,
    height: 2,
    backgroundColor: colors.primary,
  },
}));

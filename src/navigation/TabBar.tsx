import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { TAB_ICONS, type TabRoutes } from './tabs';
import { Icon, Text, Touchable } from '../components';
import { t } from '../i18n';
import { createThemedStyles, sizes, spacing } from '../theme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function handlePress({ key, name }: (typeof state.routes)[number]) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'default']}
              size={25}
              color={color}
            />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`navigation.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
}));

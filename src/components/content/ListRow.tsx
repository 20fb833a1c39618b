import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../lib';
import type { ColorName } from '../../theme';
import { spacing } from '../../theme';
import type { TouchableProps } from '../buttons/Touchable';
import { Touchable } from '../buttons/Touchable';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Flex';
import { useIsNarrowWindow, useIsVeryNarrowWindow } from '../layout/windowSize';
import { preventQuantityBreaks } from '../lineBreaks';
import { Text } from '../Text';
import { IconTile } from './IconTile';
import { MetricValue } from './MetricValue';

interface ListRowProps extends Omit<TouchableProps, 'style' | 'children'> {
  title: string;
  subtitle?: string;
  /** `item` has an icon tile and a bold title; `menu` has a bare icon and a lighter title. */
  variant?: 'item' | 'menu';
  icon?: IconName;
  color?: ColorName;
  /** Follows the title on its line, such as a Badge. */
  titleAccessory?: ReactNode;
  /** A large number at the right, followed by `unit`. */
  value?: string;
  unit?: string;
  /** Secondary text at the right. */
  detail?: string;
  /** Static content at the right, inside the row's touch target. */
  trailing?: ReactNode;
  /** A control at the right with its own touch target, such as a Switch or an IconButton. */
  control?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  variant = 'item',
  icon,
  color,
  titleAccessory,
  value,
  unit,
  detail,
  trailing,
  control,
  hasChevron,
  accessibilityLabel,
  ...touchableProps
}: ListRowProps) {
  const isMenu = variant === 'menu';
  const LeadingIcon = isMenu ? Icon : IconTile;
  // As the window narrows, the title takes the width of the chevron, then the tile and the detail.
  const isNarrow = useIsNarrowWindow();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const isChevronShown = hasChevron && !(isNarrow && value);
  const trailingDetail = isVeryNarrow ? undefined : detail;
  const caption = joinDetails(isVeryNarrow && detail, subtitle);
  const contentStyle = [styles.content, isNarrow && styles.narrow];
  const quantity = [value, unit].filter(Boolean).join(' ');
  const defaultLabel = [title, quantity, detail, subtitle].filter(Boolean).join(', ');

  const content = (
    <>
      {icon && (isMenu || !isVeryNarrow) && <LeadingIcon name={icon} color={color} />}
      <Column fill>
        <Row gap="xs">
          <Text variant={isMenu ? 'bodyMedium' : 'bodyStrong'} color={color} numberOfLines={3}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {caption ? (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {preventQuantityBreaks(caption)}
          </Text>
        ) : null}
      </Column>
      {value || trailingDetail ? (
        <View style={styles.value}>
          {value ? <MetricValue value={value} unit={unit} /> : null}
          {trailingDetail ? (
            <Text color="textSecondary" align="right" numberOfLines={1}>
              {trailingDetail}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing}
      {isChevronShown && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );

  return (
    <Row gap="md">
      {touchableProps.onPress ? (
        <Touchable
          {...touchableProps}
          accessibilityLabel={accessibilityLabel ?? defaultLabel}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: 11,
  },
  narrow: { gap: spacing.gap },
  value: { maxWidth: '50%' },
});

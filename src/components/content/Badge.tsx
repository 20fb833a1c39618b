import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Text } from '../Text';
import type { Tone } from './tones';
import { TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'medium' | 'small';
}

export function Badge({ label, tone = 'neutral', icon, size = 'medium' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, styles[size], { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={2}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: radius.tile },
  medium: { paddingHorizontal: 9, paddingVertical: spacing.xs },
  small: { paddingHorizontal: 6, paddingVertical: 1 },
});

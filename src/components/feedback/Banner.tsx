import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../theme';
import type { Action } from '../buttons/TextButton';
import { TextButton } from '../buttons/TextButton';
import { TONE_COLORS } from '../content/tones';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Flex';
import { useIsNarrowWindow } from '../layout/windowSize';
import { Text } from '../Text';

interface BannerProps {
  title: string;
  message?: string;
  tone?: 'warning' | 'danger' | 'neutral';
  icon?: IconName;
  action?: Action;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isActionBelow = useIsNarrowWindow() && Boolean(message);
  const toneStyle = {
    backgroundColor: colors[background],
    borderColor: tone === 'warning' ? colors.warningOutline : colors[background],
  };
  return (
    <Row wrap style={[styles.banner, toneStyle]}>
      <Icon name={icon} color={foreground} />
      <Column fill accessible role="alert" aria-live="polite" style={styles.text}>
        <Text variant="captionStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Row justify="flex-end" style={isActionBelow && styles.actionBelow}>
          <TextButton {...action} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.card, borderRadius: radius.card, borderWidth: sizes.border },
  actionBelow: { width: '100%', marginTop: -spacing.xxl },
  text: { paddingVertical: spacing.card },
});

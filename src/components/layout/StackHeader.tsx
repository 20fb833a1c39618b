import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';
import { Column, Row } from './Flex';
import { useFittingFontScale } from './windowSize';

const LEADING_ICONS = { back: 'chevron-back', close: 'close', minimize: 'chevron-down' } as const;

export interface StackHeaderProps {
  /** A string, or nested Text such as a running timer. */
  title?: ReactNode;
  leading?: keyof typeof LEADING_ICONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Fills the width beside the leading button, in place of `title` and `headerRight`. */
  headerContent?: ReactNode;
  headerRight?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress,
  headerContent,
  headerRight,
}: StackHeaderProps) {
  const navigation = useNavigation();
  const maxFontScale = useFittingFontScale();
  const leadingButton = (
    <IconButton
      icon={LEADING_ICONS[leading]}
      accessibilityLabel={t(`common.${leading}`)}
      onPress={onLeadingPress ?? (() => navigation.goBack())}
    />
  );

  if (headerContent) {
    return (
      <Row gap="card" style={styles.header}>
        {leadingButton}
        <Column fill>{headerContent}</Column>
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>{leadingButton}</Row>
      {title !== undefined && (
        <View style={styles.title}>
          <Text
            variant="subheading"
            role="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </Text>
        </View>
      )}
      <Row justify="flex-end" style={styles.side}>
        {headerRight}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.md },
  side: { flex: 1, minWidth: sizes.touchTarget },
  title: { maxWidth: '56%' },
});

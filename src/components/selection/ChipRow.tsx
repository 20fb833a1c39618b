import type { PropsWithChildren } from 'react';
import { createContext, useRef } from 'react';
import type { LayoutRectangle } from 'react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';

export const CHIP_HEIGHT = 36;
/** The part of a chip's touch target above and below its visible shape. */
export const CHIP_TARGET_OVERHANG = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const CHIP_GAP = 7;
/** The distance from the row's left edge at which a selected chip's center comes to rest. */
const SELECTED_CHIP_OFFSET = 180;

export const ScrollToChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

function ScrollingChipRow({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToChip = ({ x, width }: LayoutRectangle) =>
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x + width / 2 - SELECTED_CHIP_OFFSET) });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, styles.scrollView]}
      contentContainerStyle={styles.scrollContent}
    >
      <ScrollToChipContext value={scrollToChip}>{children}</ScrollToChipContext>
    </ScrollView>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** `scroll` expects a parent with the page margin, and scrolls out to the screen's edges. */
  variant?: 'scroll' | 'wrap' | 'center';
}

export function ChipRow({ variant = 'scroll', children }: ChipRowProps) {
  if (variant === 'scroll') return <ScrollingChipRow>{children}</ScrollingChipRow>;
  return (
    <View style={[styles.row, styles.wrap, variant === 'center' && styles.center]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -CHIP_TARGET_OVERHANG },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  center: { justifyContent: 'center' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollContent: { gap: CHIP_GAP, paddingHorizontal: spacing.page },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { ChartTooltip } from './ChartTooltip';
import type { LocalDate } from '../../lib';
import type { TouchAxes } from './geometry/findNearestTarget';
import { findNearestTarget } from './geometry/findNearestTarget';
import type { ChartData, Position, TouchTarget } from './types';

const DRAG_THRESHOLD = 8;

interface ChartCanvasProps extends PropsWithChildren {
  data: ChartData;
  accessibilityLabel: string;
  width: number;
  height: number;
  onWidthChange: (width: number) => void;
  targets: readonly TouchTarget[];
  touchAxes?: TouchAxes;
  isTapEnabled?: boolean;
  renderSelection: (target: TouchTarget) => ReactNode;
}

/** The measured SVG surface of a chart, with touch selection and its tooltip. */
export function ChartCanvas({
  data,
  accessibilityLabel,
  width,
  height,
  onWidthChange,
  targets,
  touchAxes = 'x',
  isTapEnabled = false,
  renderSelection,
  children,
}: ChartCanvasProps) {
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const selectedTarget = targets.find((target) => target.date === selectedDate);
  const findDate = (touch: Position) => findNearestTarget(targets, touch, touchAxes)?.date;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((touch) => setSelectedDate(findDate(touch)))
    .onEnd((touch) => setSelectedDate(isTapEnabled ? findDate(touch) : undefined));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(isTapEnabled)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((touch) => {
      const date = findDate(touch);
      setSelectedDate(date === selectedDate ? undefined : date);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={styles.svg}>
            {children}
            {selectedTarget && renderSelection(selectedTarget)}
          </Svg>
        )}
        {selectedTarget && <ChartTooltip data={data} target={selectedTarget} chartWidth={width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
});

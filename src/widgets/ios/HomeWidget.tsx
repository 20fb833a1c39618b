import {
  Chart,
  Circle,
  HStack,
  Image,
  ProgressView,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  rotationEffect,
  strokeBorder,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type * as Widget from '../types';

/**
 * Babel turns this function into a string that the widget extension evaluates, so it cannot refer
 * to anything outside itself but the exports of `@expo/ui/swift-ui`.
 */
export function HomeWidget(
  props: Widget.HomeWidgetProps | Record<string, never>,
  environment: WidgetEnvironment,
) {
  'widget';
  const logoSymbol = 'chart.line.uptrend.xyaxis';
  // WidgetKit renders its placeholder with no props.
  if (!props.content) {
    const fill = containerBackground({ type: 'hierarchical', style: 'quinary' }, 'widget');
    return <Image systemName={logoSymbol} modifiers={[fill]} />;
  }

  const { content, colors } = props;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const transparent = `${colors.surface}00`;

  function renderText(text: string, size: number, weight?: 'bold' | 'heavy', color?: string) {
    const textColor = color ?? (weight ? colors.textPrimary : colors.textSecondary);
    const style = [font({ size, weight: weight ?? 'medium' }), foregroundStyle(textColor)];
    return <Text modifiers={style.concat(lineLimit(1), minimumScaleFactor(0.7))}>{text}</Text>;
  }

  const renderOverline = (text: string) =>
    renderText(text.toUpperCase(), 11, 'bold', colors.textSecondary);

  const renderValue = (quantity: Widget.Quantity, size: number) => (
    <HStack alignment="firstTextBaseline" spacing={3} modifiers={[layoutPriority(1)]}>
      {renderText(quantity.value, size, 'heavy')}
      {renderText(quantity.unit, 12)}
    </HStack>
  );

  const renderRow = (quantity: Widget.Quantity) => (
    <HStack spacing={0}>
      {renderText(quantity.label, 13)}
      <Spacer minLength={4} />
      {renderValue(quantity, 13)}
    </HStack>
  );

  function renderChart(
    type: 'area' | 'bar' | 'line' | 'point',
    data: { x: number | string; y: number; color?: string }[],
    goalYs: number[],
    color = colors.brand,
  ) {
    // Chart has no domain prop. An invisible rule at 1 gives stacked charts the same scale.
    const rules = goalYs
      .map((y, index) => ({ x: `goal${index}`, y, color: colors.textSecondary }))
      .concat({ x: 'top', y: 1, color: transparent });
    return (
      <Chart
        type={type}
        data={data}
        animate={false}
        showGrid={false}
        referenceLines={rules}
        ruleStyle={{ lineWidth: 1, dashArray: [2, 3] }}
        areaStyle={{ color: `${color}24` }}
        barStyle={{ cornerRadius: 4 }}
        lineStyle={{ color, width: 2.5, pointSize: 0 }}
        pointStyle={{ pointSize: 50 }}
      />
    );
  }

  function renderLine({ color, points }: Widget.LinePlot['lines'][number], goalYs: number[]) {
    const markers = points.map(({ x, y }, index) => ({
      x,
      y,
      color: index === points.length - 1 ? colors.textPrimary : transparent,
    }));
    return [
      renderChart('area', points, [], color),
      renderChart('line', points, goalYs, color),
      renderChart('point', markers, []),
    ];
  }

  function renderBars(plot: Widget.BarPlot) {
    const data = plot.bars.map(({ y, color }, index) => ({ x: String(index), y, color }));
    return (
      <VStack spacing={3}>
        {renderChart('bar', data, plot.goalYs)}
        <HStack spacing={0}>
          {plot.labels.map((label, index) => (
            <ZStack key={index} modifiers={[frame({ maxWidth: Infinity })]}>
              {renderText(label, 10)}
            </ZStack>
          ))}
        </HStack>
      </VStack>
    );
  }

  function renderPlot(plot: Widget.WidgetPlot) {
    if (plot.type === 'bar') return renderBars(plot);
    if (plot.type === 'line') {
      return <ZStack>{plot.lines.map((line) => renderLine(line, plot.goalYs))}</ZStack>;
    }
    return (
      <VStack spacing={2}>
        {plot.cellColors.map((row, rowIndex) => (
          <HStack key={rowIndex} spacing={2}>
            {row.map((color, index) => (
              <RoundedRectangle key={index} cornerRadius={2} modifiers={[foregroundStyle(color)]} />
            ))}
          </HStack>
        ))}
      </VStack>
    );
  }

  // Circle has no trim modifier, so an arc is a border with one dash.
  function renderArc(diameter: number, fraction: number, color: string) {
    const lineWidth = 9;
    const circumference = Math.PI * (diameter - lineWidth);
    const border = strokeBorder({
      content: color,
      shape: 'circle',
      style: { lineWidth, lineCap: 'round', dash: [circumference * fraction, circumference] },
    });
    return <Circle modifiers={[foregroundStyle(transparent), border, rotationEffect(-90)]} />;
  }

  function renderNutrition({ calories, macros }: Widget.NutritionContent) {
    const diameter = isSmall ? 88 : 112;
    const Layout = isSmall ? VStack : HStack;
    const MacroLayout = isSmall ? HStack : VStack;
    return (
      <Layout spacing={isSmall ? 6 : 20}>
        <ZStack modifiers={[frame({ width: diameter, height: diameter })]}>
          {renderArc(diameter, 1, `${colors.textPrimary}1a`)}
          {calories.progress > 0 && renderArc(diameter, calories.progress, colors.brand)}
          <VStack spacing={0} modifiers={[padding({ horizontal: 13 })]}>
            {renderText(calories.value, isSmall ? 19 : 24, 'heavy')}
            {renderText(calories.unit, 11)}
          </VStack>
        </ZStack>
        <MacroLayout spacing={isSmall ? 6 : 10}>
          {macros.map((macro) => (
            <VStack key={macro.label} spacing={4}>
              {isSmall ? renderText(macro.label, 10) : renderRow(macro)}
              <ProgressView value={macro.progress} modifiers={[tint(colors.brand)]} />
            </VStack>
          ))}
        </MacroLayout>
      </Layout>
    );
  }

  const renderMetric = (metric: Widget.MetricContent) => (
    <VStack alignment="leading" spacing={2}>
      <HStack spacing={0}>
        {renderOverline(metric.label)}
        <Spacer minLength={0} />
        {!isSmall && renderText(metric.range, 12)}
      </HStack>
      {!metric.plot && <Spacer />}
      <HStack alignment="firstTextBaseline" spacing={0}>
        {renderValue(metric, metric.plot ? 28 : 44)}
        <Spacer minLength={0} />
        {!isSmall && renderText(metric.change, 13, 'bold')}
      </HStack>
      {metric.plot
        ? renderPlot(metric.plot)
        : isSmall && [renderText(metric.change, 13, 'bold'), renderText(metric.range, 12)]}
    </VStack>
  );

  const renderMetricList = ({ range, rows, plot }: Widget.MetricListContent) => (
    <HStack spacing={16}>
      <VStack alignment="leading" spacing={0}>
        {renderOverline(range)}
        {rows.map((row, index) => (
          <HStack key={index} spacing={5} modifiers={[frame({ maxHeight: Infinity })]}>
            {plot !== undefined && !isSmall && (
              <Image systemName="circle.fill" size={7} color={row.color} />
            )}
            {renderRow(row)}
          </HStack>
        ))}
      </VStack>
      {plot !== undefined && !isSmall && renderPlot(plot)}
    </HStack>
  );

  function renderContent() {
    if (content.type === 'nutrition') return renderNutrition(content);
    if (content.type === 'metric') return renderMetric(content);
    if (content.type === 'metricList') return renderMetricList(content);
    return (
      <VStack alignment="leading" spacing={2}>
        <Image systemName={logoSymbol} size={22} color={colors.brand} />
        <Spacer />
        {renderText(content.title, 15, 'bold')}
        <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.textSecondary)]}>
          {content.message}
        </Text>
      </VStack>
    );
  }

  const alignment = content.type === 'message' ? 'leading' : 'center';
  // Both container backgrounds and content margins were added in iOS 17.
  const hasContainer = environment.widgetContentMargins !== undefined;
  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
        padding({ all: 16 }),
        accessibilityElement('ignore'),
        accessibilityLabel(props.accessibilityLabel),
        hasContainer ? containerBackground(colors.surface, 'widget') : background(colors.surface),
        widgetURL(props.url),
      ]}
    >
      {renderContent()}
    </ZStack>
  );
}

// The library calls these components outside React, where the React Compiler's cache hook throws.
'use no memo';

import { FlexWidget, type HexColor, SvgWidget } from 'react-native-android-widget';

import type { HomeWidgetProps, MessageContent, WidgetContent } from '../types';
import { buildLogoSvg, type Size } from './graphics';
import { MetricLayout, MetricListLayout } from './MetricLayouts';
import { NutritionLayout } from './NutritionLayout';
import { Label, type LayoutProps } from './primitives';
import { radius } from '../../theme';

const PADDING = 16;
const NARROW_PADDING = 12;
const MIN_REGULAR_WIDTH = 150;
const MIN_MEDIUM_WIDTH = 270;
/** A launcher reports a size of 0 until it has measured a new widget. */
const MIN_SIZE = 110;

function MessageLayout({ content, colors, size }: LayoutProps<MessageContent>) {
  return (
    <FlexWidget style={{ ...size, justifyContent: 'space-between' }}>
      <SvgWidget svg={buildLogoSvg(colors)} style={{ width: 30, height: 22 }} />
      <FlexWidget style={{ width: size.width, flexGap: 2 }}>
        <Label text={content.title} color={colors.textPrimary} fontSize={14} fontWeight="700" />
        <Label text={content.message} color={colors.textSecondary} fontSize={12} maxLines={4} />
      </FlexWidget>
    </FlexWidget>
  );
}

function ContentLayout({ content, ...props }: LayoutProps<WidgetContent>) {
  if (content.type === 'nutrition') return <NutritionLayout content={content} {...props} />;
  if (content.type === 'metric') return <MetricLayout content={content} {...props} />;
  if (content.type === 'metricList') return <MetricListLayout content={content} {...props} />;
  return <MessageLayout content={content} {...props} />;
}

export function HomeWidget({
  content,
  colors,
  accessibilityLabel,
  url,
  width,
  height,
}: HomeWidgetProps & Size) {
  const padding = width < MIN_REGULAR_WIDTH ? NARROW_PADDING : PADDING;
  const size = {
    width: Math.max(width, MIN_SIZE) - 2 * padding,
    height: Math.max(height, MIN_SIZE) - 2 * padding,
  };
  return (
    <FlexWidget
      accessibilityLabel={accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding,
        borderRadius: radius.summaryCard,
        backgroundColor: colors.surface as HexColor,
      }}
    >
      <ContentLayout
        content={content}
        colors={colors}
        size={size}
        isSmall={width < MIN_MEDIUM_WIDTH}
      />
    </FlexWidget>
  );
}

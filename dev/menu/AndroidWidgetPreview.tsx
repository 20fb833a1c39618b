import { Children, isValidElement, type ReactNode } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

const FONT_FAMILIES: Record<string, string> = {
  500: 'Inter_500Medium',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
};

function convertLength(length: FlexWidgetStyle['width']): ViewStyle['width'] {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

function convertStyle({ flex, flexGap, width, height, ...style }: FlexWidgetStyle = {}): ViewStyle {
  return {
    alignItems: 'flex-start',
    flexGrow: flex,
    gap: flexGap,
    width: convertLength(width),
    height: convertLength(height),
    ...style,
  };
}

function convertText({ text, maxLines, allowFontScaling, style = {} }: TextWidgetProps): ReactNode {
  const { color, fontSize, fontWeight = '500', letterSpacing } = style;
  return (
    <Text
      numberOfLines={maxLines}
      allowFontScaling={allowFontScaling}
      style={{ color, fontSize, letterSpacing, fontFamily: FONT_FAMILIES[fontWeight] }}
    >
      {text}
    </Text>
  );
}

function convertNode(node: ReactNode): ReactNode {
  if (!isValidElement<FlexWidgetProps & TextWidgetProps & { svg: string }>(node)) return null;
  const { type, props } = node;
  if (type === TextWidget) return convertText(props);
  if (type === SvgWidget) return <SvgXml xml={props.svg} style={convertStyle(props.style)} />;
  if (type !== FlexWidget && type !== OverlapWidget) {
    return convertNode((type as (props: object) => ReactNode)(props));
  }
  const convertChild = (child: ReactNode) =>
    type === OverlapWidget ? (
      <View style={{ position: 'absolute' }}>{convertNode(child)}</View>
    ) : (
      convertNode(child)
    );
  return (
    <View aria-label={props.accessibilityLabel} style={convertStyle(props.style)}>
      {Children.map(props.children, convertChild)}
    </View>
  );
}

/** Draws an Android widget's layout with React Native views, in place of Android's. */
export function AndroidWidgetPreview({ children }: { children: ReactNode }) {
  return convertNode(children);
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 290;
const MIN_PHONE_WIDTH = 320;

/** The width at which text of the default size would wrap as the user's text does. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

/** Whether a line holds little text, because the window is narrow or the text is enlarged. */
export function useIsNarrowWindow(): boolean {
  return useEffectiveWidth() < MIN_REGULAR_WIDTH;
}

/** Whether enlarged text leaves a line too short for two columns. */
export function useIsVeryNarrowWindow(): boolean {
  return useEffectiveWidth() < MIN_NARROW_WIDTH;
}

/** The largest font scale for text that cannot wrap, and that fills its box on a small phone. */
export function useFittingFontScale(): number {
  return Math.max(1, useWindowDimensions().width / MIN_PHONE_WIDTH);
}

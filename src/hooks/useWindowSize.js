import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 360;

// Both hooks divide by fontScale, because large text has the effect of a smaller window.

export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}

export function useIsNarrowWindow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}

import {useWindowDimensions} from 'react-native';
import {spacing} from '../../styles';

const MAX_COLUMN_WIDTH = 306;
const MIN_NEXT_COLUMN_WIDTH = 16;

export const COLUMN_GAP = spacing.lg;
export const COLUMN_PADDING = spacing.sm;

/** Sizes the columns so that the next one always shows at the screen's edge. */
export function useColumnLayout() {
  const {width} = useWindowDimensions();
  const columnWidth = Math.min(
    MAX_COLUMN_WIDTH,
    width - 2 * COLUMN_GAP - MIN_NEXT_COLUMN_WIDTH,
  );
  const snapInterval = columnWidth + COLUMN_GAP;
  return {
    columnWidth,
    snapInterval,
    cardWidth: columnWidth - 2 * COLUMN_PADDING,
    // Lets the last column snap to the left edge too.
    endPadding: width - snapInterval,
  };
}

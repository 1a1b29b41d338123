import { MIN_TOUCH_SIZE, spacing } from '../../theme';

export const CELL_SIZE = MIN_TOUCH_SIZE;
export const COLUMN_WIDTH = CELL_SIZE + spacing.xs;
export const LANE_HEIGHT = 26;
export const DATE_ROW_HEIGHT = 42;
export const MAX_LANE_COUNT = 3;

/** Cells have a fixed size, so the text in the grid follows the system's size only this far. */
export const MAX_GRID_FONT_SCALE = 1.25;

/** The name column includes the margin at the screen's edge. */
export function getGridMetrics({ screenWidth, isLargeText, laneCount }) {
  return {
    nameColumnWidth: Math.round(Math.min(screenWidth * (isLargeText ? 0.42 : 0.36), 200)),
    rowHeight: isLargeText ? 56 : COLUMN_WIDTH,
    headerHeight: laneCount * LANE_HEIGHT + DATE_ROW_HEIGHT,
  };
}

/**
 * The indexes to render on one axis: the visible ones and `overscanCount` more on each side.
 * With overscan the bounds move in steps, so that most scroll events render nothing.
 *
 * @returns {{ startIndex: number, endIndex: number }} `endIndex` is exclusive.
 */
export function getRenderRange({ firstIndex, visibleCount, overscanCount }) {
  if (overscanCount === 0) {
    return { startIndex: firstIndex, endIndex: firstIndex + visibleCount };
  }
  const stepSize = Math.ceil(overscanCount / 2);
  const steppedIndex = Math.floor(firstIndex / stepSize) * stepSize;
  return {
    startIndex: Math.max(steppedIndex - overscanCount, 0),
    endIndex: steppedIndex + stepSize + visibleCount + overscanCount,
  };
}

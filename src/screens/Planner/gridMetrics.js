import { DAYS_PER_WEEK } from '../../domain/plannerMonth.js';

const DATE_AREA_HEIGHT = 36;
const LANE_HEIGHT = 24;

/** Seven columns leave little room for text; the list under the grid scales fully. */
export const MAX_GRID_FONT_SCALE = 1.25;

const formatPercentage = columnCount => `${(columnCount * 100) / DAYS_PER_WEEK}%`;

/** The distance from the top of a week to the lane at `laneIndex`. */
export function getLaneTop(laneIndex) {
  return DATE_AREA_HEIGHT + laneIndex * LANE_HEIGHT;
}

/** The style that positions an element in a week. */
export function getLaneFrame({ laneIndex, columnIndex, columnCount }) {
  return {
    position: 'absolute',
    top: getLaneTop(laneIndex),
    height: LANE_HEIGHT,
    left: formatPercentage(columnIndex),
    width: formatPercentage(columnCount),
  };
}

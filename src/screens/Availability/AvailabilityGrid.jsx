import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../theme';
import { GridHeader } from './GridHeader';
import { COLUMN_WIDTH, getRenderRange } from './gridLayout';
import { CellRow, NameRow } from './GridRow';

const OVERSCAN_COUNT = 6;
// The workspace's header, the toolbar, the legend and the tab bar take at least this much.
const MIN_CHROME_HEIGHT = 250;

/**
 * Crew by date, virtualized on both axes. The dates scroll in the same horizontal view as the
 * cells and the names in the same vertical one, so neither can lag behind its cells. The names
 * stay at the left edge through a native animation, as a sticky header does.
 */
export function AvailabilityGrid({
  rows,
  getColumn,
  columnCount,
  eventBars,
  today,
  teamColors,
  metrics: { nameColumnWidth, rowHeight, headerHeight },
  scroll,
  corner,
  highlightedMemberId,
  onPressCell,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateLabels = useMemo(() => t('availability.state', { returnObjects: true }), [t]);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The first frame has only what is visible.
  const overscanCount = useDeferredValue(OVERSCAN_COUNT, 0);
  const { startIndex, endIndex } = getRenderRange({
    firstIndex: Math.min(scroll.columnIndex, columnCount - 1),
    visibleCount: Math.ceil((width - nameColumnWidth) / COLUMN_WIDTH),
    overscanCount,
  });
  const rowRange = getRenderRange({
    firstIndex: scroll.rowIndex,
    visibleCount: Math.ceil(
      (height - insets.top - insets.bottom - MIN_CHROME_HEIGHT - headerHeight) / rowHeight,
    ),
    overscanCount,
  });
  const columns = useMemo(() => {
    const length = Math.min(endIndex, columnCount) - startIndex;
    return Array.from({ length }, (_, offset) => getColumn(startIndex + offset));
  }, [getColumn, columnCount, startIndex, endIndex]);
  const headerStyle = useMemo(
    () => ({ height: headerHeight, marginLeft: nameColumnWidth }),
    [headerHeight, nameColumnWidth],
  );
  const nameColumnStyle = useMemo(
    () => ({ width: nameColumnWidth, transform: [{ translateX: scroll.scrollX }] }),
    [nameColumnWidth, scroll.scrollX],
  );
  const renderedRows = rows.slice(rowRange.startIndex, rowRange.endIndex);
  const getTop = offset => (rowRange.startIndex + offset) * rowHeight;

  return (
    <View style={styles.grid}>
      <Animated.ScrollView
        horizontal
        testID="availability-dates"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={1}
        {...scroll.horizontalProps}
      >
        <View style={{ width: nameColumnWidth + columnCount * COLUMN_WIDTH + spacing.lg }}>
          <GridHeader
            columns={columns}
            eventBars={eventBars}
            today={today}
            teamColors={teamColors}
            scrollX={scroll.scrollX}
            style={headerStyle}
          />
          <ScrollView
            nestedScrollEnabled
            testID="availability-crew"
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={16}
            style={styles.grid}
            {...scroll.verticalProps}
          >
            <View style={{ height: rows.length * rowHeight }}>
              <View style={[styles.cells, { left: nameColumnWidth }]}>
                {renderedRows.map((row, offset) => (
                  <CellRow
                    key={row.member.id}
                    row={row}
                    top={getTop(offset)}
                    columns={columns}
                    teamColors={teamColors}
                    stateLabels={stateLabels}
                    onPress={onPressCell}
                  />
                ))}
              </View>
              <Animated.View style={[styles.pinned, styles.nameColumn, nameColumnStyle]}>
                {renderedRows.map((row, offset) => (
                  <NameRow
                    key={row.member.id}
                    row={row}
                    top={getTop(offset)}
                    isHighlighted={row.member.id === highlightedMemberId}
                  />
                ))}
              </Animated.View>
            </View>
          </ScrollView>
        </View>
      </Animated.ScrollView>
      <View
        style={[styles.pinned, styles.corner, { width: nameColumnWidth, height: headerHeight }]}
      >
        {corner}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  grid: { flex: 1 },
  cells: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  pinned: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.background },
  nameColumn: { bottom: 0 },
  corner: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingLeft: spacing.edge,
    paddingBottom: spacing.sm,
  },
}));

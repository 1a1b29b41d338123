import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { COLUMN_WIDTH } from './gridLayout';

/**
 * The scroll state of the grid. `scrollX` follows on the native side, without JavaScript; the two
 * indexes are React state, and decide what is rendered.
 */
export function useGridScroll({ initialColumnIndex, rowHeight }) {
  const horizontalRef = useRef(null);
  const verticalRef = useRef(null);
  const [initialOffset] = useState(initialColumnIndex * COLUMN_WIDTH);
  const [scrollX] = useState(() => new Animated.Value(initialOffset));
  const [columnIndex, setColumnIndex] = useState(initialColumnIndex);
  const [rowIndex, setRowIndex] = useState(0);

  // Otherwise the first frame shows the start of the year, where no column is rendered.
  useLayoutEffect(() => {
    horizontalRef.current.scrollTo({ x: initialOffset, animated: false });
  }, [initialOffset]);

  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          setColumnIndex(getIndexAtOffset(nativeEvent.contentOffset.x, COLUMN_WIDTH)),
      }),
    [scrollX],
  );

  const handleVerticalScroll = ({ nativeEvent }) =>
    setRowIndex(getIndexAtOffset(nativeEvent.contentOffset.y, rowHeight));

  // Neither is animated: a jump of months would render every week on the way.
  const scrollToColumn = index =>
    horizontalRef.current?.scrollTo({ x: Math.max(index, 0) * COLUMN_WIDTH, animated: false });
  const scrollToRow = index =>
    verticalRef.current?.scrollTo({ y: Math.max(index, 0) * rowHeight, animated: false });

  return {
    scrollX,
    columnIndex,
    rowIndex,
    scrollToColumn,
    scrollToRow,
    horizontalProps: {
      ref: horizontalRef,
      onScroll: handleHorizontalScroll,
      // A scroll view ignores an offset until its content has a size, which can come later.
      onContentSizeChange: () => scrollToColumn(columnIndex),
    },
    verticalProps: { ref: verticalRef, onScroll: handleVerticalScroll },
  };
}

/** Adds a point, because a phone rounds an offset to its pixels and can stop just short. */
function getIndexAtOffset(offset, itemSize) {
  return Math.max(Math.floor((offset + 1) / itemSize), 0);
}

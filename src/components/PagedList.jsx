import {
  createContext,
  useCallback,
  useContext,
  useDeferredValue,
  useImperativeHandle,
  useRef,
} from 'react';
import { List } from './List';

// The new page's rows can be shorter than the old ones, so that more of them are visible.
const EXTRA_ROW_COUNT = 2;

const LastUrgentIndexContext = createContext(Infinity);

/**
 * A `List` whose rows are all replaced when `pageKey`, such as a day or a month, changes. It shows
 * the page after rendering the visible rows; those below the viewport follow in a background render.
 */
export function PagedList({ ref, pageKey, renderItem, ...listProps }) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  const isPageNew = useDeferredValue(pageKey) !== pageKey;
  const visibleIndices = isPageNew && listRef.current?.computeVisibleIndices();
  const lastUrgentIndex = visibleIndices ? visibleIndices.endIndex + EXTRA_ROW_COUNT : Infinity;
  const renderRow = useCallback(
    row => <DeferrableRow index={row.index}>{renderItem(row)}</DeferrableRow>,
    [renderItem],
  );

  return (
    <LastUrgentIndexContext value={lastUrgentIndex}>
      <List ref={listRef} renderItem={renderRow} {...listProps} />
    </LastUrgentIndexContext>
  );
}

function DeferrableRow({ index, children }) {
  const deferredChildren = useDeferredValue(children);
  return index <= useContext(LastUrgentIndexContext) ? children : deferredChildren;
}

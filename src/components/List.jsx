import { FlashList } from '@shopify/flash-list';

// Otherwise a row added at the top, or another filter, day or month, would scroll the header away.
const FIXED_SCROLL_POSITION = { disabled: true };
// Points rendered beyond each edge of the viewport. Each change of the data renders these rows too.
const DRAW_DISTANCE = 250;
// The first paint waits for one layout pass for each batch of visible rows; the default batch is 2.
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

/** A virtualized list that keeps its scroll offset when its data changes. Takes FlashList's props. */
export function List(listProps) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      overrideProps={OVERRIDE_PROPS}
      {...listProps}
    />
  );
}

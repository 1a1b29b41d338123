import { getRenderRange } from './gridLayout';

it('renders only the visible indexes without overscan', () => {
  expect(getRenderRange({ firstIndex: 100, visibleCount: 6, overscanCount: 0 })).toEqual({
    startIndex: 100,
    endIndex: 106,
  });
});

it.each([99, 100, 101])('keeps the same range while the first index is %i', firstIndex => {
  expect(getRenderRange({ firstIndex, visibleCount: 6, overscanCount: 6 })).toEqual({
    startIndex: 93,
    endIndex: 114,
  });
});

it('never starts before the first index', () => {
  expect(getRenderRange({ firstIndex: 1, visibleCount: 6, overscanCount: 6 }).startIndex).toBe(0);
});

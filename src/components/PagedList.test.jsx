import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { PagedList } from './PagedList';

// FlashList's Jest set-up gives the list a height of 900 points and each row one of 100.
const LAST_VISIBLE_INDEX = 8;
const HIDDEN_INDEX = 12;

/** Turns from page "Fri" to "Sat", and returns the texts that the first commit had rendered. */
function turnPage() {
  const renderedTexts = [];
  const textsByCommit = [];
  function Row({ text }) {
    renderedTexts.push(text);
    return <Text>{text}</Text>;
  }
  const renderRow = ({ item }) => <Row text={item} />;
  const createList = pageKey => (
    <Profiler id="list" onRender={() => textsByCommit.push([...renderedTexts])}>
      <PagedList
        pageKey={pageKey}
        data={Array.from({ length: 30 }, (_, index) => `${pageKey} ${index}`)}
        renderItem={renderRow}
      />
    </Profiler>
  );

  render(createList('Fri'));
  // FlashList renders the rows beyond the viewport one frame after the visible ones.
  act(() => jest.runAllTimers());
  textsByCommit.length = 0;
  screen.rerender(createList('Sat'));
  return textsByCommit[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renders the visible rows of a new page in its first commit', () => {
  expect(turnPage()).toEqual(expect.arrayContaining(['Sat 0', `Sat ${LAST_VISIBLE_INDEX}`]));
});

it('leaves the rows below the viewport out of the first commit', () => {
  expect(turnPage()).not.toContain(`Sat ${HIDDEN_INDEX}`);
});

it('ends with no row of the previous page', () => {
  turnPage();

  expect(screen.getByText(`Sat ${HIDDEN_INDEX}`)).toBeOnTheScreen();
  expect(screen.queryByText(/Fri/)).toBeNull();
});

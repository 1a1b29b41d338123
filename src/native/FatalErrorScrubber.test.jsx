import { render } from '@testing-library/react-native';

import { FatalErrorScrubber } from './FatalErrorScrubber';

function FailingScreen() {
  throw new RangeError('Invalid reason "family"');
}

test('rethrows a render error without its message', () => {
  expect(() => render(<FailingScreen />, { wrapper: FatalErrorScrubber })).toThrow(/^RangeError$/);
});

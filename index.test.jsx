import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { nativeModules, resetNativeModules, stores } from './dev/testing/nativeModules';

// Evaluating the map library at start-up would fail every test here.
jest.mock('react-native-maps', () => {
  throw new Error('react-native-maps must not be evaluated before a map is shown');
});

const WAIT_OPTIONS = { timeout: 60_000 };
const USER = {
  id: '0b9f4f0e-6a0c-4f7e-9d55-0c1f6b1f2a11',
  email: 'alex@example.com',
  displayName: 'Alex Lindqvist',
  homeTz: 'Europe/Berlin',
};

let componentName;
let Root;

async function launchApp() {
  render(<Root />);
  await waitFor(() => expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled(), WAIT_OPTIONS);
}

beforeAll(() => {
  jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
    componentName = name;
    Root = getComponent();
  });
  require('./index');
});

beforeEach(resetNativeModules);

test('registers the component name that both native projects start', () => {
  expect(componentName).toBe('Gridcall');
});

test('opens signed out after a first installation', async () => {
  await launchApp();

  expect(screen.queryByRole('tab', { name: 'Season' })).toBeNull();
});

test('opens on Season for a returning user with no network', async () => {
  stores.settings.set('account', JSON.stringify({ user: USER, isReauthenticationRequired: false }));

  await launchApp();

  expect(screen.getByRole('tab', { name: 'Season' })).toBeSelected();
});

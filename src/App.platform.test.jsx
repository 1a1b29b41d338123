import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Switch, TextInput } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createAccount } from '../dev/api/account.mjs';
import { createMemoryServer } from '../dev/memoryServer/createMemoryServer';
import { renderApp } from '../dev/testing/renderApp';
import { showToast } from './components/Toast';

// Behaviour that depends on native props and events, which the browser preview does not have.

afterEach(() => jest.restoreAllMocks());

const getTopScreenProps = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;

async function renderSeason() {
  const account = await createAccount(createMemoryServer());
  await account.create('event', { name: 'Track day' });
  await renderApp({ account, now: '2027-04-27T09:00:00Z' });
  return (await screen.findAllByText('Track day'))[0];
}

async function openEventEditor() {
  await renderSeason();
  fireEvent.press(screen.getByRole('button', { name: 'Add personal event' }));
  return screen.findByLabelText('Event name');
}

test('turns the status bar light over the hero of a weekend', async () => {
  const eventTitle = await renderSeason();
  expect(getTopScreenProps().statusBarStyle).toBe('dark');

  fireEvent.press(eventTitle);

  await waitFor(() => expect(getTopScreenProps().statusBarStyle).toBe('light'));
});

test('asks about unsaved edits through the close button, with the back swipe disabled', async () => {
  fireEvent.changeText(await openEventEditor(), 'Test day');
  await waitFor(() => expect(getTopScreenProps().gestureEnabled).toBe(false));
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(screen.queryByLabelText('Event name')).toBeNull());
});

test('scrolls one form, that of the focused input, when the keyboard opens', async () => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  const measureLayout = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  const nameInput = await openEventEditor();
  addListener.mockClear();

  fireEvent(nameInput, 'focus');
  addListener.mock.calls
    .filter(([eventName]) => eventName === 'keyboardDidShow')
    .forEach(([, listener]) => listener());

  expect(measureLayout).toHaveBeenCalledTimes(1);
});

test('announces a toast to screen readers', async () => {
  await renderSeason();

  act(() => showToast({ message: 'Timetable saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Timetable saved');
});

test('announces the error of a field to screen readers', async () => {
  const nameInput = await openEventEditor();

  fireEvent.changeText(nameInput, ' ');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in.'),
  );
});

test('labels a switch with the prop that the native control reads', async () => {
  await renderSeason();

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  const switches = await waitFor(() => screen.UNSAFE_getAllByType(Switch));
  expect(switches.map(control => control.props.accessibilityLabel)).toContain('Send crash reports');
});

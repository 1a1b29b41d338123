import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useModalDismissal } from './useModalDismissal';

afterEach(() => jest.restoreAllMocks());

function startDismissal() {
  const action = jest.fn();
  const { result } = renderHook(useModalDismissal);
  act(() => result.current.runAfterDismissal(action));
  return { action, result };
}

test('hides the modal on iOS without running the action yet', () => {
  const { action, result } = startDismissal();

  expect(result.current.modalProps.isVisible).toBe(false);
  expect(action).not.toHaveBeenCalled();
});

test('runs the action when iOS reports the dismissal, and can show the next modal', () => {
  const { action, result } = startDismissal();

  act(() => result.current.modalProps.onDismiss());

  expect(action).toHaveBeenCalledTimes(1);
  expect(result.current.modalProps.isVisible).toBe(true);
});

test('runs the action at once on Android, which reports no dismissal', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(startDismissal().action).toHaveBeenCalledTimes(1);
});

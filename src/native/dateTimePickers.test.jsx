import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { formatTime, getLocalDate, getWallTimeInstants } from '../domain/time';
import '../i18n/i18n';
import { ThemeProvider } from '../theme';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getAndroidOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
const getIosProps = () => NativeDateTimePicker.mock.lastCall[0];
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

const PLATFORMS = [
  {
    name: 'Android',
    Picker: AndroidDateTimePicker,
    getNativeProps: getAndroidOptions,
    confirm: date => getAndroidOptions().onValueChange({}, date),
    cancel: () => getAndroidOptions().onDismiss(),
  },
  {
    name: 'iOS',
    Picker: IosDateTimePicker,
    getNativeProps: getIosProps,
    confirm(date) {
      act(() => getIosProps().onValueChange({}, date));
      pressButton('Done');
    },
    cancel: () => pressButton('Cancel'),
  },
];

function renderPicker(Picker, props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<Picker mode="date" value="2026-05-01" title="Start" {...handlers} {...props} />);
  return handlers;
}

beforeEach(() => jest.clearAllMocks());

describe.each(PLATFORMS)('$name', ({ Picker, getNativeProps, confirm, cancel }) => {
  // Acts as the native pickers do: they show and change the instant's fields in `timeZoneName`,
  // or in the device's zone without it.
  function pickValue({ deviceTimeZone, mode, value, selection }) {
    const { onConfirm } = renderPicker(Picker, { mode, value });
    const { value: date, timeZoneName = deviceTimeZone } = getNativeProps();
    const fields = {
      date: getLocalDate(date.toISOString(), timeZoneName),
      time: formatTime(date.toISOString(), timeZoneName),
    };
    const shownValue = fields[mode];
    fields[mode] = selection ?? shownValue;
    confirm(new Date(getWallTimeInstants(fields.date, fields.time, timeZoneName)[0]));
    screen.unmount();
    return { shownValue, confirmedValue: onConfirm.mock.lastCall[0] };
  }

  test.each([
    ['America/Los_Angeles', 'date', '2026-05-01', '2026-05-03'],
    ['Pacific/Kiritimati', 'date', '2026-12-31', '2027-01-01'],
    ['Europe/Berlin', 'time', '00:00', '23:59'],
  ])('in %s, shows the %s %s and returns %s', (deviceTimeZone, mode, value, selection) => {
    expect(pickValue({ deviceTimeZone, mode, value, selection })).toEqual({
      shownValue: value,
      confirmedValue: selection,
    });
  });

  describe('at a fixed time', () => {
    afterEach(() => jest.useRealTimers());

    test('returns 21 February in Tokyo at 00:30', () => {
      jest.useFakeTimers({ now: Date.parse('2026-02-19T15:30:00Z') });
      const pick = { mode: 'date', value: '2026-02-20', selection: '2026-02-21' };

      const { confirmedValue } = pickValue({ deviceTimeZone: 'Asia/Tokyo', ...pick });

      expect(confirmedValue).toBe('2026-02-21');
    });

    test("returns 02:30 on the day when the device's clocks skip it", () => {
      jest.useFakeTimers({ now: Date.parse('2026-03-29T10:00:00Z') });
      const pick = { mode: 'time', value: '09:00', selection: '02:30' };

      const { confirmedValue } = pickValue({ deviceTimeZone: 'Europe/Berlin', ...pick });

      expect(confirmedValue).toBe('02:30');
    });
  });

  test.each([
    ['time', '09:00'],
    ['date', '2026-04-05'],
  ])('keeps the %s %s when confirmed five times in London', (mode, initialValue) => {
    let value = initialValue;
    for (let count = 0; count < 5; count += 1) {
      value = pickValue({ deviceTimeZone: 'Europe/London', mode, value }).confirmedValue;
    }

    expect(value).toBe(initialValue);
  });

  test('confirms nothing when cancelled', () => {
    const { onConfirm, onCancel } = renderPicker(Picker);

    cancel();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('the Android dialog', () => {
  test('stays open across renders and calls the latest handler', () => {
    renderPicker(AndroidDateTimePicker);
    const onConfirm = jest.fn();

    screen.rerender(<AndroidDateTimePicker mode="date" value="2026-05-02" onConfirm={onConfirm} />);
    getAndroidOptions().onValueChange({}, new Date('2026-05-03T00:00:00Z'));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith('2026-05-03');
  });

  test('closes on unmount without reporting a cancellation', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker, { mode: 'time', value: '09:00' });

    screen.unmount();
    getAndroidOptions().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('the iOS sheet', () => {
  test('confirms the initial value when the picker is untouched', () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);

    pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith('2026-05-01');
  });

  test.each(['light', 'dark'])('follows the %s scheme', scheme => {
    render(
      <ThemeProvider scheme={scheme}>
        <IosDateTimePicker mode="time" value="09:00" title="Start" />
      </ThemeProvider>,
    );

    expect(getIosProps().themeVariant).toBe(scheme);
  });
});

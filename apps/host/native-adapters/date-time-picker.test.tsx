import Ionicons from '@expo/vector-icons/Ionicons';
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/lib/i18n';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// An icon otherwise loads its font after it mounts, and a modal animates after its test has ended.
beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getAndroidDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

const iosDriver = {
  getShownProps: () => screen.UNSAFE_getByType(NativeDateTimePicker).props,
  async selectDate(date: Date) {
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  dismissPicker: () => userEvent.press(screen.getByRole('button', { name: 'Close' })),
};

const androidDriver = {
  getShownProps: getAndroidDialog,
  async selectDate(date: Date) {
    for (const mode of ['date', 'time']) {
      expect(getAndroidDialog().mode).toBe(mode);
      getAndroidDialog().onValueChange!({} as never, date);
    }
  },
  dismissPicker: async () => getAndroidDialog().onDismiss!(),
};

const driver = Platform.OS === 'ios' ? iosDriver : androidDriver;

function openPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker isVisible title="Start" value="2027-05-01T18:00" {...handlers} />);
  return handlers;
}

test("shows the wall-clock time whatever the phone's time zone is", () => {
  openPicker();

  expect(driver.getShownProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-05-01T18:00:00Z'),
  });
});

test('returns a time that a clock change skips, unaltered', async () => {
  const { onConfirm } = openPicker();

  await driver.selectDate(new Date('2027-03-28T02:30:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28T02:30');
});

test('cancels when it is dismissed', async () => {
  const { onCancel } = openPicker();

  await driver.dismissPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { resetNativeMocksBeforeEach, simulateAndroid } from '../../../test/nativeModules';
import { initializeI18n } from '../../i18n';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
resetNativeMocksBeforeEach();
beforeAll(() => initializeI18n('en'));

const value = new Date('2027-03-01T09:00Z');
const laterValue = new Date('2027-03-02T10:00Z');
const getLastDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

function openField(props) {
  const onChange = jest.fn();
  const defaults = { mode: 'datetime', value, utcOffsetMinutes: 480, accessibilityLabel: 'Start' };
  render(<DateTimeField {...defaults} {...props} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

test("iOS shows the picker in the school's offset", () => {
  openField();
  expect(screen.getByTestId('date-time-picker')).toHaveProp('timeZoneOffsetInMinutes', 480);
});

test('Done closes the iOS picker', () => {
  openField();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(screen.queryByTestId('date-time-picker')).toBeNull();
});

test('iOS names the timezone of a school at UTC', () => {
  openField({ utcOffsetMinutes: 0 });
  expect(screen.getByTestId('date-time-picker')).toHaveProp('timeZoneName', 'GMT');
});

test('Android asks for the date and then the time', () => {
  simulateAndroid();
  const onChange = openField();
  getLastDialog().onValueChange({}, laterValue);
  expect(getLastDialog()).toMatchObject({ mode: 'time', value: laterValue, timeZoneOffsetInMinutes: 480 });
  getLastDialog().onValueChange({}, laterValue);
  expect(onChange.mock.calls).toEqual([[laterValue]]);
});

test("nothing changes until Android's time dialog is confirmed", () => {
  simulateAndroid();
  const onChange = openField();
  getLastDialog().onValueChange({}, laterValue);
  expect(onChange).not.toHaveBeenCalled();
});

test('a time before the minimum becomes the minimum on Android', () => {
  simulateAndroid();
  const onChange = openField({ mode: 'time', minimumDate: laterValue });
  getLastDialog().onValueChange({}, value);
  expect(onChange).toHaveBeenCalledWith(laterValue);
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKER_OPTIONS = {
  mode: 'time',
  value: new Date('2025-01-10T17:00:00Z'),
  maximumDate: new Date('2025-01-10T23:59:59Z'),
} as const;
const PICKED_DATE = new Date('2025-01-10T06:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

const onChange = jest.fn();
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(uses24HourClock: boolean | null = true) {
  const services = { locale: { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock } };
  render(
    <ServicesContext value={services as Services}>
      <NativeDateTimePicker
        {...PICKER_OPTIONS}
        accessibilityLabel="Time"
        valueText="17:00"
        onChange={onChange}
      />
    </ServicesContext>,
  );
}

if (Platform.OS === 'ios') {
  describe('NativeDateTimePicker on iOS', () => {
    it('renders a labeled compact control', () => {
      renderPicker();

      expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
        ...PICKER_OPTIONS,
        display: 'compact',
        accessibilityLabel: 'Time',
      });
    });

    it('reports the picked date', () => {
      renderPicker();

      screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(CHANGE_EVENT, PICKED_DATE);

      expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
    });
  });
} else {
  describe('NativeDateTimePicker on Android', () => {
    it.each([
      [true, true],
      [false, false],
      [null, undefined],
    ])('with uses24HourClock %s opens a dialog with is24Hour %s', (uses24HourClock, is24Hour) => {
      renderPicker(uses24HourClock);

      fireEvent.press(screen.getByRole('button', { name: 'Time, 17:00' }));

      expect(openDialog.mock.calls).toMatchObject([[{ ...PICKER_OPTIONS, is24Hour }]]);
    });

    it('reports the picked date', () => {
      renderPicker();
      fireEvent.press(screen.getByRole('button'));

      openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

      expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
    });
  });
}

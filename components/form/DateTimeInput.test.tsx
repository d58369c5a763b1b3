import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { DateField } from './DateField';
import { TimeField } from './TimeField';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function getNativePickerProps() {
  if (Platform.OS === 'ios') return screen.getByTestId('date-time-picker').props;
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

/** iOS reports each turn of its spinner, and Android only a confirmed value. */
function pickDate(date: Date, closingButton: 'Done' | 'Cancel') {
  if (Platform.OS === 'ios' || closingButton === 'Done') {
    act(() => getNativePickerProps().onValueChange({}, date));
  }
  if (Platform.OS === 'ios') pressButton(closingButton);
}

describe('TimeField', () => {
  function openPicker() {
    const onChange = jest.fn();
    renderComponent(<TimeField label="From" value="06:30" onChange={onChange} />);
    pressButton('From: 06:30');
    return onChange;
  }

  it('opens the native picker at the current value', () => {
    openPicker();

    expect(getNativePickerProps()).toMatchObject({
      mode: 'time',
      value: new Date(2024, 0, 10, 6, 30),
    });
  });

  it('reports the picked time as HH:mm', () => {
    const onChange = openPicker();

    pickDate(new Date(2024, 0, 10, 18, 5), 'Done');

    expect(onChange.mock.calls).toEqual([['18:05']]);
  });

  it('keeps the value when the picker is cancelled', () => {
    const onChange = openPicker();

    pickDate(new Date(2024, 0, 10, 18, 5), 'Cancel');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('DateField', () => {
  function openPicker() {
    const onChange = jest.fn();
    renderComponent(
      <DateField
        label="From"
        value="2027-01-09"
        minDate="2027-01-01"
        maxDate="2027-01-31"
        onChange={onChange}
      />,
    );
    pressButton('From: 9 Jan 2027');
    return onChange;
  }

  it('includes the whole first and last day in the range of the picker', () => {
    openPicker();

    expect(getNativePickerProps()).toMatchObject({
      minimumDate: new Date(2027, 0, 1, 0, 0),
      maximumDate: new Date(2027, 0, 31, 23, 59),
    });
  });

  it('reports the picked day as a Gregorian ISO date', () => {
    const onChange = openPicker();

    pickDate(new Date(2027, 0, 3, 23, 30), 'Done');

    expect(onChange.mock.calls).toEqual([['2027-01-03']]);
  });

  it('shows the Buddhist year in Thai', () => {
    renderComponent(<DateField label="ตั้งแต่" value="2027-01-09" onChange={jest.fn()} />, 'th');

    expect(screen.getByText('9 ม.ค. 2570')).toBeOnTheScreen();
  });
});

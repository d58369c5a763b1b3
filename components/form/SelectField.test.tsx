import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { MultiSelectField, SelectField } from './SelectField';

const OPTIONS = [
  { value: 'Europe/Amsterdam', label: 'Amsterdam' },
  { value: 'Asia/Bangkok', label: 'Bangkok', keywords: 'Thailand กรุงเทพ' },
  { value: 'Asia/Tokyo', label: 'Tokyo' },
];

// FlatList updates its state from a timer, which must not fire outside act.
jest.useFakeTimers();

describe('SelectField', () => {
  function openPicker() {
    const onChange = jest.fn();
    renderComponent(
      <SelectField
        label="Time zone"
        options={OPTIONS}
        value="Asia/Tokyo"
        onChange={onChange}
        searchable
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Time zone: Tokyo' }));
    return onChange;
  }

  it('reports the chosen value', () => {
    const onChange = openPicker();

    fireEvent.press(screen.getByRole('radio', { name: 'Bangkok' }));

    expect(onChange).toHaveBeenCalledWith('Asia/Bangkok');
  });

  it('closes after a choice', () => {
    openPicker();

    fireEvent.press(screen.getByRole('radio', { name: 'Bangkok' }));

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('lists the selected option first in a searchable list', () => {
    openPicker();

    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  it.each([' BANG ', 'thai bangkok', 'กรุงเทพ'])('finds one option for the query %j', (query) => {
    openPicker();

    fireEvent.changeText(screen.getByLabelText('Search'), query);

    expect(screen.getByRole('radio')).toHaveTextContent(/Bangkok/);
  });

  it('says when no option matches', () => {
    openPicker();

    fireEvent.changeText(screen.getByLabelText('Search'), '(');

    expect(screen.getByText('Nothing matches. Try another word.')).toBeOnTheScreen();
  });
});

describe('MultiSelectField', () => {
  it.each([
    ['Bangkok', ['Asia/Tokyo', 'Asia/Bangkok']],
    ['Tokyo', []],
  ])('toggles %s in the selection', (name, expected) => {
    const onChange = jest.fn();
    renderComponent(
      <MultiSelectField
        label="Zones"
        options={OPTIONS}
        value={['Asia/Tokyo']}
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Zones: Tokyo' }));

    fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'Europe/Amsterdam', label: 'Amsterdam' },
  { value: 'Asia/Bangkok', label: 'Bangkok', keywords: 'Thailand กรุงเทพ' },
  { value: 'Asia/Tokyo', label: 'Tokyo' },
  ...Array.from({ length: 9 }, (_, index) => ({ value: `zone-${index}`, label: `Zone ${index}` })),
];

// FlatList updates its state from a timer, which must not fire outside act.
jest.useFakeTimers();

describe('SelectField', () => {
  function openPicker(options = OPTIONS) {
    const onChange = jest.fn();
    renderComponent(
      <SelectField label="Time zone" options={options} value="Asia/Tokyo" onChange={onChange} />,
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

  it.each([
    [11, 0],
    [12, 1],
  ])('with %i options has %i search fields', (optionCount, expectedCount) => {
    openPicker(OPTIONS.slice(0, optionCount));

    expect(screen.queryAllByLabelText('Search')).toHaveLength(expectedCount);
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

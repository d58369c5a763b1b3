import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { NumberField } from './NumberField';

describe('NumberField', () => {
  it.each([
    [{ min: 0, max: 14 }, 'decimal-pad'],
    [{ min: 1, max: 8, integer: true }, 'number-pad'],
    [
      { min: -20, max: 70 },
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    ],
  ])('for rules %j opens the %s keyboard', (rules, expected) => {
    renderComponent(<NumberField label="Value" rules={rules} />);

    expect(screen.getByLabelText('Value')).toHaveProp('keyboardType', expected);
  });
});

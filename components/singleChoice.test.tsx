import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { RadioGroup } from './form/ChoiceGroup';
import { PillPicker } from './PillPicker';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'manual', label: 'Manual' },
];

describe.each(Object.entries({ SegmentedControl, PillPicker, RadioGroup }))(
  '%s',
  (_name, Control) => {
    function renderControl(disabled = false) {
      const onChange = jest.fn();
      renderComponent(
        <Control
          label="Mode"
          options={OPTIONS}
          value="auto"
          onChange={onChange}
          disabled={disabled}
        />,
      );
      return onChange;
    }

    it('marks only the selected option as checked', () => {
      renderControl();

      expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Auto/);
    });

    it('reports the pressed option', () => {
      const onChange = renderControl();

      fireEvent.press(screen.getByRole('radio', { name: 'Manual' }));

      expect(onChange).toHaveBeenCalledWith('manual');
    });

    it('ignores a press while disabled', () => {
      const onChange = renderControl(true);

      fireEvent.press(screen.getByRole('radio', { name: 'Manual' }));

      expect(onChange).not.toHaveBeenCalled();
    });
  },
);

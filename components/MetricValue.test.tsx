import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { MetricValue } from './MetricValue';

describe('MetricValue', () => {
  it('keeps the value and its unit on one line', () => {
    renderComponent(<MetricValue metric="lightLux" value={52_400} />);

    expect(screen.getByText('52,400 lux')).toHaveProp('numberOfLines', 1);
  });

  it('shows null as a labelled dash without a unit', () => {
    renderComponent(<MetricValue metric="lightLux" value={null} />);

    expect(screen.getByLabelText('No value')).toHaveTextContent('—');
  });
});

import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { Card } from './Card';
import { Text } from './Text';

describe('Text', () => {
  it('uses the darker secondary colour on the page background', () => {
    renderComponent(<Text color="textSecondary">Soil</Text>);

    expect(screen.getByText('Soil')).toHaveStyle({ color: '#43535F' });
  });

  it('uses the lighter secondary colour on a card', () => {
    renderComponent(
      <Card>
        <Text color="textSecondary">Soil</Text>
      </Card>,
    );

    expect(screen.getByText('Soil')).toHaveStyle({ color: '#5B6873' });
  });
});

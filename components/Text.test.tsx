import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { Card } from './Card';
import { Text } from './Text';

describe('Text', () => {
  it('uses the darker secondary colour on the page background', () => {
    renderComponent(<Text color="textSecondary">Soil</Text>);

    expect(screen.getByText('Soil')).toHaveStyle({ color: '#43535F' });
  });

  it('has no line height on iOS when it shrinks to fit', () => {
    renderComponent(<Text adjustsFontSizeToFit>28.5</Text>);

    const { lineHeight } = StyleSheet.flatten(screen.getByText('28.5').props.style);
    expect(lineHeight).toBe(Platform.select({ ios: undefined, android: 24 }));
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

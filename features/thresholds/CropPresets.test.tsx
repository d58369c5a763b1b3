import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderThresholds } from '@/test/app/renderThresholds';

const renderSetup = () => renderThresholds({ queryString: '?setup=true' });

describe('crop presets', () => {
  it('are collapsed for a greenhouse that has limits', async () => {
    await renderThresholds();

    expect(screen.getByRole('button', { name: 'Start from a crop' })).toBeCollapsed();
  });

  it('fill the form without saving it', async () => {
    const app = await renderSetup();

    await pressControl('radio', 'Melon');

    expect(screen.getByLabelText('Air temp: Maximum')).toHaveDisplayValue('38');
    expect(app.backend.listCallInputs('updateThresholds')).toEqual([]);
  });

  it('keep the values of metrics that they do not cover', async () => {
    await renderSetup();
    fillFields({ 'VPD: Maximum': '1.6' });

    await pressControl('radio', 'Melon');

    expect(screen.getByLabelText('VPD: Maximum')).toHaveDisplayValue('1.6');
  });

  it('leave nothing of the previous crop', async () => {
    await renderSetup();
    await pressControl('radio', 'Melon');

    await pressControl('radio', 'Orchid');

    expect(screen.getByLabelText('Soil moisture: Minimum')).toHaveDisplayValue('');
  });

  it('keep an adjusted limit when the selected crop is pressed again', async () => {
    await renderSetup();
    await pressControl('radio', 'Melon');
    fillFields({ 'Air temp: Maximum': '36' });

    await pressControl('radio', 'Melon');

    expect(screen.getByLabelText('Air temp: Maximum')).toHaveDisplayValue('36');
  });

  it('can be undone', async () => {
    await renderSetup();
    await pressControl('radio', 'Melon');

    await pressButton('Undo');

    expect(screen.getByLabelText('Air temp: Maximum')).toHaveDisplayValue('34');
  });

  it('clear the error of a field that they replace', async () => {
    const app = await renderSetup();
    fillFields({ 'Air temp: Maximum': '99' });
    await app.submitForm();

    await pressControl('radio', 'Melon');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('can be skipped during setup', async () => {
    const app = await renderSetup();

    await pressButton('Not now');

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });
});

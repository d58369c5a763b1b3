import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderThresholds } from '@/test/app/renderThresholds';
import { buildThreshold } from '@/test/builders/alerts';
import { buildGreenhouse } from '@/test/builders/organisation';

describe('night limits and delay', () => {
  it('are collapsed even when they are set', async () => {
    await renderThresholds({ thresholds: [buildThreshold({ delayMin: 10 })] });

    expect(screen.queryByLabelText('Air temp: Alert only after')).toBeNull();
  });

  it.each([
    [{ nightLimits: { min: -5, max: 28 }, delayMin: 10 }, 'Night −5 to 28 °C · 10 min delay'],
    [{ nightLimits: { min: 15, max: null } }, 'Night minimum 15 °C'],
    [{ nightLimits: { min: null, max: 28 } }, 'Night maximum 28 °C'],
  ])('%j are summarised as %j', async (overrides, expected) => {
    await renderThresholds({ thresholds: [buildThreshold(overrides)] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('start from the day limits', async () => {
    const app = await renderThresholds();
    await pressButton('Air temp: Night limits and delay');

    await pressControl('switch', 'Air temp: Other limits at night');

    expect(await app.submitForm()).toMatchObject({
      thresholds: [{ nightLimits: { min: 18, max: 34 } }],
    });
  });

  it('are removed by their switch, even with an invalid field', async () => {
    const app = await renderThresholds({
      thresholds: [buildThreshold({ nightLimits: { min: 15, max: 28 } })],
    });
    await pressButton(/^Air temp: Night/);
    fillFields({ 'Air temp: Night minimum': 'cold' });

    await pressControl('switch', 'Air temp: Other limits at night');

    expect(await app.submitForm()).toMatchObject({ thresholds: [{ nightLimits: null }] });
  });

  it('cannot hide an invalid field from validation', async () => {
    const app = await renderThresholds();
    await pressButton('Air temp: Night limits and delay');
    fillFields({ 'Air temp: Alert only after': '721' });

    await pressButton('Air temp: Night limits and delay');

    expect(await app.submitForm()).toBeUndefined();
  });

  it('are compared with the current value outside the day hours', async () => {
    await renderThresholds({
      thresholds: [buildThreshold({ nightLimits: { min: 15, max: 25 } })],
      documents: { greenhouses: [buildGreenhouse({ dayHours: { from: '20:00', to: '08:00' } })] },
    });

    expect(screen.getByText('Now 28.5 °C · Above 25 °C at night')).toBeOnTheScreen();
  });
});

describe('a minimum for light', () => {
  it('does not apply at night by default', async () => {
    const app = await renderThresholds();

    fillFields({ 'Light: Minimum': '5,000' });

    expect(await app.submitForm()).toMatchObject({
      thresholds: [
        { metric: 'lightLux', min: 5000, enabled: true, nightLimits: { min: null, max: null } },
      ],
    });
  });

  it('shows a warning when it applies all night', async () => {
    await renderThresholds({
      thresholds: [buildThreshold({ metric: 'lightLux', min: 5000, max: null })],
    });

    expect(
      screen.getByText('Without night limits, this minimum alerts every night.'),
    ).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildDevice, buildDeviceWithFault } from '@/test/builders/devices';

function renderDevice(device = buildDevice()) {
  return renderApp('/greenhouses/melon-house/devices/K7M4X9PA', {
    role: 'manager',
    documents: { devices: [device] },
  });
}

describe('calibration', () => {
  it('shows a stored calibration without rounding it', async () => {
    await renderDevice(
      buildDevice({ calibrations: { soilMoisturePct: { scale: -0.0244, offset: 100 } } }),
    );

    expect(
      screen.getByRole('button', { name: 'Soil moisture: × −0.0244 + 100' }),
    ).toBeOnTheScreen();
  });

  it('saves a scale and offset as people type them', async () => {
    const app = await renderDevice();
    await pressButton(/^Soil pH/);
    fillFields({ Scale: ' ๑.๐๕ ', Offset: '-0,2' });

    await pressButton('Save');

    expect(app.backend.listCallInputs('calibrateDevice')).toEqual([
      { deviceId: 'K7M4X9PA', metric: 'soilPh', calibration: { scale: 1.05, offset: -0.2 } },
    ]);
  });

  it('applies the typed offset to the latest value as an example', async () => {
    await renderDevice();
    await pressButton(/^Air temp/);

    fillFields({ Offset: '-1.2' });

    expect(screen.getByText('27.3 °C')).toBeOnTheScreen();
  });

  it('warns when the example leaves the valid range', async () => {
    await renderDevice();
    await pressButton(/^Soil pH/);

    fillFields({ Scale: '10' });

    expect(
      screen.getByText('Values outside 0 to 14 are left out of the readings.'),
    ).toBeOnTheScreen();
  });

  it('does not label an out-of-range example as stored', async () => {
    await renderDevice();
    await pressButton(/^Soil pH/);

    fillFields({ Scale: '10' });

    expect(screen.queryByText('Tonkla stores')).toBeNull();
  });

  it('shows no example result while the scale is 0', async () => {
    await renderDevice();
    await pressButton(/^Air temp/);

    fillFields({ Scale: '0' });

    expect(screen.queryByText('0 °C')).toBeNull();
  });

  it.each([
    ['0', 'The scale cannot be 0.'],
    ['', 'Enter a number.'],
  ])('refuses the scale %j', async (scale, expected) => {
    await renderDevice();
    await pressButton(/^Soil pH/);
    fillFields({ Scale: scale });

    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['Sensor sends µS/cm', /^Soil EC/, '0.001'],
    ['Sensor sends kilolux', /^Light/, '1000'],
  ])('fills the scale for "%s"', async (presetName, rowName, expected) => {
    await renderDevice();
    await pressButton(rowName);

    await pressButton(presetName);

    expect(screen.getByLabelText('Scale')).toHaveDisplayValue(expected);
  });

  it('converts an EC that looks like µS/cm with one press', async () => {
    const app = await renderDevice(
      buildDeviceWithFault('soilEcMsCm', 'looksLikeMicrosiemens', 1400),
    );

    await pressButton('Convert to mS/cm');

    expect(app.backend.listCallInputs('calibrateDevice')).toEqual([
      { deviceId: 'K7M4X9PA', metric: 'soilEcMsCm', calibration: { scale: 0.001, offset: 0 } },
    ]);
  });

  it('keeps the typed values when the save fails', async () => {
    const app = await renderDevice();
    app.backend.setCallFailure('calibrateDevice', 'serverUnavailable');
    await pressButton(/^Soil pH/);
    fillFields({ Offset: '0.3' });

    await pressButton('Save');

    expect(screen.getByLabelText('Offset')).toHaveDisplayValue('0.3');
  });
});

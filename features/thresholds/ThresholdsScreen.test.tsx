import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderThresholds } from '@/test/app/renderThresholds';
import { buildThreshold } from '@/test/builders/alerts';

describe('editing limits', () => {
  it('has an alerting switch for every metric', async () => {
    await renderThresholds();

    expect(screen.getAllByRole('switch', { name: /: Alerts$/ })).toHaveLength(7);
  });

  it('turns alerting on when a bound is entered', async () => {
    await renderThresholds();

    fillFields({ 'VPD: Maximum': '1.6' });

    expect(screen.getByRole('switch', { name: 'VPD: Alerts' })).toBeChecked();
  });

  it('leaves alerting off when an existing bound changes', async () => {
    await renderThresholds({ thresholds: [buildThreshold({ enabled: false })] });

    fillFields({ 'Air temp: Maximum': '35' });

    expect(screen.getByRole('switch', { name: 'Air temp: Alerts' })).not.toBeChecked();
  });

  it('says that alerting needs a bound', async () => {
    await renderThresholds();

    await pressControl('switch', 'Humidity: Alerts');

    expect(screen.getByText('Enter at least one limit to get alerts.')).toBeOnTheScreen();
  });

  it.each([
    ['40', 'Now 28.5 °C · In range 18–\u206040'],
    ['29', 'Now 28.5 °C · Near maximum 29'],
    ['25', 'Now 28.5 °C · Above 25 °C'],
  ])('compares the current value with a typed maximum of %s', async (max, expected) => {
    await renderThresholds();

    fillFields({ 'Air temp: Maximum': max });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['Air temp: Minimum', '34', 'Must be below the maximum.'],
    ['Air temp: Maximum', '18', 'Must be above the minimum.'],
    ['Soil pH: Maximum', '15', 'Enter a number from 0 to 14.'],
  ])('shows an error beside %s for %s', async (label, text, expected) => {
    await renderThresholds();

    fillFields({ [label]: text });
    fireEvent(screen.getByLabelText(label), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });
});

describe('saving', () => {
  it('sends only the changed metric', async () => {
    const app = await renderThresholds();
    fillFields({ 'Soil pH: Maximum': '6,5' });

    expect(await app.submitForm()).toEqual({
      greenhouseId: 'melon-house',
      thresholds: [
        { metric: 'soilPh', min: null, max: 6.5, enabled: true, nightLimits: null, delayMin: null },
      ],
    });
  });

  it('keeps what another editor saved in the meantime', async () => {
    const app = await renderThresholds();
    fillFields({ 'Air temp: Maximum': '36' });

    await app.setDocuments({ thresholds: [buildThreshold({ min: 15 })] });

    expect(await app.submitForm()).toMatchObject({ thresholds: [{ min: 15, max: 36 }] });
  });

  it('sends nothing while a field is invalid', async () => {
    const app = await renderThresholds();
    fillFields({ 'Air temp: Minimum': '40' });

    expect(await app.submitForm()).toBeUndefined();
  });

  it('accepts a wrong order that is corrected in the other field', async () => {
    const app = await renderThresholds();
    fillFields({ 'Air temp: Minimum': '40' });
    await app.submitForm();

    fillFields({ 'Air temp: Maximum': '45' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens the greenhouse after a save from the header', async () => {
    const app = await renderThresholds();
    fillFields({ 'Air temp: Maximum': '36' });

    await pressButton('Save');

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });

  it('shows the reason when the server refuses', async () => {
    const app = await renderThresholds();
    app.backend.setCallFailure('updateThresholds', 'minNotBelowMax');
    fillFields({ 'Air temp: Maximum': '36' });

    await app.submitForm();

    expect(screen.getByRole('alert')).toHaveTextContent('The minimum must be below the maximum.');
  });

  it('keeps the typed text when the server refuses', async () => {
    const app = await renderThresholds();
    app.backend.setCallFailure('updateThresholds', 'minNotBelowMax');
    fillFields({ 'Air temp: Maximum': '36' });

    await app.submitForm();

    expect(screen.getByLabelText('Air temp: Maximum')).toHaveDisplayValue('36');
  });

  it('asks before discarding changes', async () => {
    await renderThresholds();
    fillFields({ 'Air temp: Maximum': '36' });

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const app = await renderThresholds();

    await app.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Save limits' })).toBeDisabled();
  });
});

describe('push permission', () => {
  it('is not requested before a save', async () => {
    const app = await renderThresholds();

    fillFields({ 'Humidity: Maximum': '85' });

    expect(app.pushGateway.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['undetermined', 1],
    ['denied', 0],
  ] as const)('when %s is requested %d times after a save', async (pushPermission, expected) => {
    const app = await renderThresholds({ pushPermission });
    fillFields({ 'Humidity: Maximum': '85' });

    await app.submitForm();

    expect(app.pushGateway.requestPermission).toHaveBeenCalledTimes(expected);
  });
});

describe('screen states', () => {
  it('shows no fields until the stored limits have loaded', async () => {
    await renderThresholds({
      setUp: ({ backend }) => backend.setReadState('thresholds', 'pending'),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Air temp: Maximum')).toBeNull();
  });

  it('offers a retry when the limits cannot be read', async () => {
    await renderThresholds({
      setUp: ({ backend }) => backend.setReadState('thresholds', 'serverUnavailable'),
    });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

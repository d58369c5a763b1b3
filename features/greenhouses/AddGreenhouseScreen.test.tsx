import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';

function renderForm() {
  return renderApp('/greenhouses/new', {
    setUp: ({ backend }) =>
      backend.setCallResult('createGreenhouse', { greenhouseId: 'melon-house' }),
  });
}

describe('Add greenhouse', () => {
  it("sends the name and type with the phone's time zone", async () => {
    const app = await renderForm();
    fillFields({ Name: '  Lettuce  NFT ' });
    await pressControl('radio', 'Hydroponic');

    await pressButton('Save');

    expect(app.backend.listCallInputs('createGreenhouse')).toMatchObject([
      {
        orgId: 'test-organisation',
        name: 'Lettuce NFT',
        type: 'hydroponic',
        timezone: 'Asia/Bangkok',
      },
    ]);
  });

  it('sends a time zone that was found by its country', async () => {
    const app = await renderForm();
    await pressButton('Time zone: Bangkok');
    fillFields({ Search: 'netherlands amst' });
    await pressControl('radio', /Amsterdam/);
    fillFields({ Name: 'Tomato House' });

    await pressButton('Save');

    expect(app.backend.listCallInputs('createGreenhouse')).toMatchObject([
      { timezone: 'Europe/Amsterdam' },
    ]);
  });

  it('continues to Add device', async () => {
    const app = await renderForm();
    fillFields({ Name: 'Melon House' });

    await pressButton('Save');

    expect(app.getPathname()).toBe('/greenhouses/melon-house/devices/new');
  });

  it('goes back from Add device to the new greenhouse', async () => {
    const app = await renderForm();
    fillFields({ Name: 'Melon House' });
    await pressButton('Save');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });

  it.each([
    ['Enter a name.', '  '],
    ['Use 60 characters or fewer.', 'ก'.repeat(61)],
  ])('refuses an invalid name with "%s"', async (expected, name) => {
    await renderForm();
    fillFields({ Name: name });

    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the typed name when the server refuses', async () => {
    const app = await renderForm();
    app.backend.setCallFailure('createGreenhouse', 'greenhouseLimitReached');
    fillFields({ Name: 'House 201' });

    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('House 201');
  });

  it('disables Save while offline', async () => {
    const app = await renderForm();

    await app.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

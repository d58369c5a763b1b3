import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';

import { expect, test } from './support/fixtures';
import { fillFields, getButton } from './support/locators';
import { TestDevice } from './support/TestDevice';

async function readPairingValues(page: Page) {
  const deviceId = await page.getByTestId('device-id').innerText();
  return new TestDevice(deviceId, await page.getByTestId('pairing-code').innerText());
}

async function requestPairingCode(page: Page) {
  await fillFields(page, { 'Device name': 'North controller' });
  await getButton(page, 'Get pairing code').click();
  return readPairingValues(page);
}

function getConnectedHeading(page: Page) {
  return page.getByRole('heading', { name: 'Connected' });
}

test('acceptance check 2: a new greenhouse and device show "Connected", values and SSID', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.getByRole('heading', { name: 'Add your first greenhouse' }).waitFor();
  await getButton(page, 'Add greenhouse').click();
  await fillFields(page, { Name: 'Melon House' });
  await getButton(page, 'Save').click();
  const device = await requestPairingCode(page);

  await device.sendReading({ airTempC: 29.3, ssid: 'School-WiFi' });

  await expect(getConnectedHeading(page)).toBeVisible();
  await getButton(page, 'View readings').click();
  await expect(getButton(page, /^Air temp/)).toContainText('29.3');
  await expect(getButton(page, /^North controller/)).toContainText('School-WiFi');
});

test('the first device leads on to the crop presets', async ({ page, organisation, signIn }) => {
  await signIn({ path: `/greenhouses/${await organisation.addGreenhouse()}/devices/new` });
  const device = await requestPairingCode(page);
  await device.sendReading();

  await getButton(page, 'Set your limits').click();

  await expect(page.getByText('What do you grow here?')).toBeVisible();
});

test('Retry after the pairing timeout gives a working code', async ({
  page,
  organisation,
  signIn,
}) => {
  await page.clock.install();
  await signIn({ path: `/greenhouses/${await organisation.addGreenhouse()}/devices/new` });
  await requestPairingCode(page);
  const expiredCode = await page.getByTestId('pairing-code').innerText();
  await page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await page.getByRole('heading', { name: 'No reading arrived' }).waitFor();
  const renewalResponse = page.waitForResponse('**/renewPairingCode');
  await getButton(page, 'Retry').click();
  await renewalResponse;
  // The server's clock did not advance, so the new code is valid only at the real time.
  await page.clock.setSystemTime(Date.now());
  await page.getByTestId('pairing-code').filter({ hasNotText: expiredCode }).waitFor();
  const device = await readPairingValues(page);

  await device.sendReading();

  await expect(getConnectedHeading(page)).toBeVisible();
});

test.describe('a paired device', () => {
  let greenhousePath: string;
  let device: TestDevice;

  test.beforeEach(async ({ organisation }) => {
    const greenhouseId = await organisation.addGreenhouse();
    greenhousePath = `/greenhouses/${greenhouseId}`;
    device = await organisation.addPairedDevice(greenhouseId, { soilEcMsCm: 1400 });
  });

  test("applies a Manager's calibration to its next reading", async ({ page, signIn }) => {
    await signIn({ role: 'manager', path: `${greenhousePath}/devices/${device.deviceId}` });
    await getButton(page, 'Air temp: Not adjusted').click();
    await fillFields(page, { Offset: '-1,5' });
    await getButton(page, 'Save').click();
    await getButton(page, 'Air temp: − 1.5').waitFor();

    await device.sendReading({ airTempC: 33.2 });

    await expect(page.getByRole('main')).toContainText('31.7');
  });

  test('shows EC after the one-tap conversion from µS/cm', async ({ page, signIn }) => {
    await signIn({ path: greenhousePath });
    await getButton(page, 'Convert to mS/cm').click();
    await getButton(page, 'Convert to mS/cm').waitFor({ state: 'detached' });

    await device.sendReading({ soilEcMsCm: 1450 });

    await expect(getButton(page, /^Soil EC/)).toContainText('1.45');
  });

  test('pairs again with a new code', async ({ page, signIn }) => {
    await signIn({ path: `${greenhousePath}/devices/${device.deviceId}` });
    await getButton(page, /Pair again/).click();
    const replacementDevice = await readPairingValues(page);

    await replacementDevice.sendReading();

    await expect(getConnectedHeading(page)).toBeVisible();
  });

  test('accepts readings with the secret that the dialog shows', async ({ page, signIn }) => {
    await signIn({ path: `${greenhousePath}/devices/${device.deviceId}` });
    await getButton(page, /Replace secret/).click();
    await getButton(page, 'Replace').click();
    const deviceSecret = await page.getByTestId('device-secret').innerText();

    const reply = await new TestDevice(device.deviceId, deviceSecret).sendReading();

    expect(reply).toMatchObject({ storedCount: 1 });
  });

  test('leaves the greenhouse when it is removed', async ({ page, signIn }) => {
    await signIn({ path: greenhousePath });
    await getButton(page, /^North controller/).click();
    await getButton(page, 'Remove device').click();

    await getButton(page, 'Remove').click();

    await expect(page.getByRole('heading', { name: 'No device yet' })).toBeVisible();
  });
});

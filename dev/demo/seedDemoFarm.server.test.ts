import { decodeDayDocument } from '@/domain/readings/dayDocument';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { TestContext } from '@/test/server/testContext';

import { seedDemoFarm } from './seedDemoFarm';

const NOW = Date.parse('2027-01-09T14:31:00+07:00');

async function seedAndLoadFarm() {
  const context = new TestContext();
  const greenhouses = await seedDemoFarm(context.getRequestContext(), NOW);
  const devices = await context.listDocuments('devices');
  const controller = devices.find(({ name }) => name === 'North controller');
  const dayDocuments = await context.listDocuments('readings');
  return {
    devices,
    memberships: await context.listDocuments('memberships'),
    alerts: await context.listDocuments('alerts'),
    commands: await context.listDocuments('commands'),
    readings: dayDocuments
      .filter(({ deviceId }) => deviceId === controller?.id)
      .flatMap(decodeDayDocument),
    greenhouses,
  };
}

describe('seedDemoFarm', () => {
  let farm: Awaited<ReturnType<typeof seedAndLoadFarm>>;
  beforeAll(async () => {
    farm = await seedAndLoadFarm();
  });

  it('has one member per role', () => {
    expect(farm.memberships.map(({ role }) => role).sort()).toEqual([
      'manager',
      'operator',
      'owner',
      'viewer',
    ]);
  });

  it('leaves only the nursery offline', () => {
    const offlineDevices = farm.devices.filter(({ status }) => status !== 'online');

    expect(offlineDevices.map(({ name }) => name)).toEqual(['Bench controller']);
  });

  it("keeps the nursery's controller from running live", () => {
    expect(farm.greenhouses.map(({ isOnline }) => isOnline)).toEqual([true, true, false]);
  });

  it.each([
    ['open', 'soilEcMsCm', 'Bed 4 probe'],
    ['acknowledged', 'soilPh', 'Bench controller'],
    ['resolved', 'soilPh', 'Tank controller'],
  ])('has an alert with status %s for %s of %s', (status, metric, deviceName) => {
    expect(farm.alerts).toContainEqual(expect.objectContaining({ status, metric, deviceName }));
  });

  it('completes every command', () => {
    expect(new Set(farm.commands.map(({ status }) => status))).toEqual(new Set(['done']));
  });

  it('stores at least 90 days of readings', () => {
    expect(farm.readings[0]?.ts).toBeLessThan(NOW - 90 * DAY_MS);
  });

  it('leaves one gap in the readings', () => {
    const intervalsMin = farm.readings.map(
      ({ ts }, index) => (ts - (farm.readings[index - 1]?.ts ?? ts)) / MINUTE_MS,
    );

    expect(intervalsMin.filter((intervalMin) => intervalMin > 3)).toEqual([93]);
  });

  it('starts the live climate at the last stored reading', () => {
    const liveValues = farm.greenhouses[0]?.climate.getValues();

    expect(liveValues?.soilMoisturePct).toBe(farm.readings.at(-1)?.soilMoisturePct);
  });
});

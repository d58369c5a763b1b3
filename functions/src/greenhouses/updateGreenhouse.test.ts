import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { addPairedDevice } from '@/test/server/devices';
import { createTestContext } from '@/test/server/testContext';

const greenhouseId = GREENHOUSE_ID;
const before = { name: 'Melon House', type: 'soil', timezone: 'Asia/Bangkok' } as const;
const after = { name: 'Lettuce NFT', type: 'hydroponic', timezone: 'Asia/Tokyo' } as const;

describe('updateGreenhouse', () => {
  it('stores the settings', async () => {
    const context = await createTestContext();

    await context.callFunction('updateGreenhouse', { greenhouseId, ...after });

    expect(await context.getDocument('greenhouses', greenhouseId)).toMatchObject(after);
  });

  it('logs the old and the new settings', async () => {
    const context = await createTestContext();

    await context.callFunction('updateGreenhouse', { greenhouseId, ...after });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'updateGreenhouse', detail: { before, after } },
    ]);
  });

  it('logs nothing when the settings are unchanged', async () => {
    const context = await createTestContext();

    await context.callFunction('updateGreenhouse', { greenhouseId, ...before });

    expect(await context.listDocuments('logEntries')).toEqual([]);
  });

  it('starts a schedule that is active in the new time zone', async () => {
    const context = await createTestContext();
    const { deviceId } = await addPairedDevice(context);
    const { equipmentId } = await context.callFunction('createEquipment', {
      deviceId,
      name: 'Lights',
      kind: 'led',
      channel: 1,
    });
    await context.callFunction('saveSchedule', {
      greenhouseId,
      equipmentId,
      enabled: true,
      activeFrom: '14:00',
      activeTo: '15:00',
      weekdays: [1],
      cycle: null,
    });

    await context.callFunction('updateGreenhouse', { greenhouseId, ...after });
    await context.runJob('runMinuteJob');

    expect(await context.listDocuments('commands')).toMatchObject([{ action: 'on' }]);
  });
});

import { MINUTE_MS } from '@/domain/time';

import { expect, test } from './support/fixtures';
import { EXCLUSIVE_TAG } from './support/settings';

test('a controller collects over HTTP the command that an Operator issued', async ({
  organisation,
}) => {
  const device = await organisation.addPairedDevice(await organisation.addGreenhouse());
  const equipmentId = await organisation.addEquipment(device, { channel: 4 });
  const operator = await organisation.addMember('operator');

  await operator.callFunction('switchEquipment', { equipmentId, action: 'on' });

  expect(await device.executeCommands()).toMatchObject([{ channel: 4, action: 'on' }]);
});

test(
  'the every-minute job sends one push for an offline controller',
  { tag: EXCLUSIVE_TAG },
  async ({ organisation, runJob }) => {
    const greenhouseId = await organisation.addGreenhouse();
    await organisation.addPairedDevice(greenhouseId, {}, Date.now() - 10 * MINUTE_MS);

    await runJob('runMinuteJob');

    expect(await organisation.owner.listPushes()).toMatchObject([{ data: { greenhouseId } }]);
  },
);

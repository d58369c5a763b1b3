import * as logger from 'firebase-functions/logger';

import { getCommandProgress } from '@/domain/control/commands/commandProgress';
import { MINUTE_MS } from '@/domain/time';
import { buildCommand, buildEquipment } from '@/test/builders/control';
import { GREENHOUSE_ID, NOW } from '@/test/builders/organisation';
import { createControlFixture } from '@/test/server/control';

import { JOB_CONCURRENCY } from '../core/processItems';
import { evaluateDueEquipment } from './evaluateDueEquipment';

jest.mock('firebase-functions/logger');

function buildFansWithUnansweredOff(fanCount: number) {
  return Array.from({ length: fanCount }, (_, index) => {
    const id = `fan${index}`;
    const latestCommand = buildCommand({ id: `${id}-1`, equipmentId: id, action: 'off' });
    return buildEquipment({ id, latestCommand, dueAt: NOW });
  });
}

describe('evaluateDueEquipment', () => {
  it("acceptance check 7: reverts an Operator's unanswered switch after 6 minutes", async () => {
    const pump = await createControlFixture('pump');
    const operator = await pump.context.addMember('operator');
    await pump.context.callFunction(
      'switchEquipment',
      { equipmentId: pump.equipmentId, action: 'on' },
      operator,
    );

    await pump.runJobAfter(6);

    const equipment = await pump.getEquipment();
    expect(equipment).toMatchObject({ state: 'off', pendingCommandId: null });
    expect(equipment && getCommandProgress(equipment, pump.context.now).status).toBe('noResponse');
  });

  it.each([
    [5, 'queued'],
    [6, 'expired'],
  ])('after %i minutes leaves a command %s', async (minuteCount, status) => {
    const fan = await createControlFixture();
    await fan.switchEquipment('on');

    await fan.runJobAfter(minuteCount);

    expect(await fan.context.listDocuments('commands')).toMatchObject([{ status }]);
  });

  it('starts a scheduled run with the seconds to its end', async () => {
    const pump = await createControlFixture('pump');
    await pump.saveSchedule({ activeFrom: '12:05', cycle: { onMin: 15, offMin: 45 } });

    await pump.runJobAfter(5);

    expect((await pump.pollCommands()).commands).toMatchObject([
      { action: 'on', durationSeconds: 900 },
    ]);
  });

  it('follows a change of the time zone', async () => {
    const led = await createControlFixture('led');
    await led.saveSchedule();
    await led.completeCommands();
    await led.context.callFunction('updateGreenhouse', {
      greenhouseId: GREENHOUSE_ID,
      name: 'Melon House',
      type: 'soil',
      timezone: 'Europe/London',
    });

    await led.runJobAfter(1);

    expect(await led.listSwitches()).toEqual(['on ruleTriggered', 'off ruleReleased']);
  });

  it('opens one alert for an unanswered "off" when two job runs overlap', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment();
    await pump.switchEquipment('off');
    pump.context.advanceTime(6 * MINUTE_MS);

    await Promise.all([pump.runJobAfter(0), pump.runJobAfter(0)]);

    expect(await pump.context.listDocuments('alerts')).toMatchObject([{ kind: 'equipmentFault' }]);
  });

  it('stops a pump before the job sends the pushes of earlier faults', async () => {
    const pump = await createControlFixture('pump');
    const { context } = pump;
    await pump.startEquipment(5);
    await context.setDocuments('equipment', buildFansWithUnansweredOff(JOB_CONCURRENCY));
    const switchesAtFirstSend = new Promise((resolve) => {
      jest.spyOn(context.pushSender, 'send').mockImplementation(async () => {
        resolve(await pump.listSwitches());
        return [];
      });
    });

    await pump.runJobAfter(6);

    expect(await switchesAtFirstSend).toEqual(['on user', 'off timerEnded']);
  });

  it('ends a timed run once when two job runs overlap', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment(5);
    pump.context.advanceTime(5 * MINUTE_MS);

    await Promise.all([pump.runJobAfter(0), pump.runJobAfter(0)]);

    expect(await pump.listSwitches()).toEqual(['on user', 'off timerEnded']);
    expect(await pump.listLogEntries('switchAutomatically')).toHaveLength(1);
  });

  it('continues after an item fails', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment(5);
    await pump.context.setDocument(
      'equipment',
      buildEquipment({ id: 'corrupt', greenhouseId: 'invalid/id', dueAt: NOW }),
    );

    await pump.runJobAfter(5);

    expect(logger.error).toHaveBeenCalledWith(
      'evaluateDueEquipment failed for item corrupt',
      expect.anything(),
    );
    expect(await pump.listSwitches()).toEqual(['on user', 'off timerEnded']);
  });

  it('skips the equipment of a deleted greenhouse', async () => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment(5);
    await pump.context.firestore.doc(`greenhouses/${GREENHOUSE_ID}`).delete();

    await pump.runJobAfter(5);

    expect(await pump.getEquipment()).toMatchObject({ dueAt: null, pendingCommandId: null });
  });

  it('processes more than one page of due equipment in a run', async () => {
    const { context } = await createControlFixture();
    const fans = Array.from({ length: 201 }, (_, index) =>
      buildEquipment({ id: `fan${index}`, state: 'on', runEndsAt: NOW, dueAt: NOW }),
    );
    await context.setDocuments('equipment', fans);

    await evaluateDueEquipment(context.getRequestContext());

    expect(await context.listDocuments('commands')).toHaveLength(201);
  });
});

import { buildSensorRule, RULE_ID } from '@/test/builders/control';
import { buildDevice, buildReading, DEVICE_ID } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { MINUTE_MS } from '../../time';
import { getSourceDeviceId, getSourceSamples, updateDefaultSource } from './ruleSources';

describe('getSourceSamples', () => {
  it.each([
    [9 * MINUTE_MS, 28.5],
    [9 * MINUTE_MS + 1, null],
  ])('for a latest reading that is %i ms old has the value %s', (ageMs, value) => {
    const device = buildDevice({ latestReading: buildReading({ ts: NOW - ageMs }) });

    expect(getSourceSamples([buildSensorRule()], [device], NOW)).toEqual({
      [RULE_ID]: { status: 'online', value },
    });
  });

  it('has no sample from a device that is not the source', () => {
    expect(
      getSourceSamples([buildSensorRule({ sourceDeviceId: 'OTHER234' })], [buildDevice()], NOW),
    ).toEqual({});
  });
});

describe('updateDefaultSource', () => {
  it.each([
    [{ createdAt: NOW - 1 }, 'OTHER234'],
    [{ createdAt: NOW + 1 }, DEVICE_ID],
    [{ createdAt: NOW - 1, reportedMetrics: [] }, DEVICE_ID],
  ])('after a reading from a device with %j resolves to %s', (overrides, expected) => {
    const rule = updateDefaultSource(
      buildSensorRule(),
      buildDevice({ id: 'OTHER234', ...overrides }),
    );

    expect(getSourceDeviceId(rule)).toBe(expected);
  });

  it('resolves a rule without a source to the first device that reports its metric', () => {
    const rule = updateDefaultSource(buildSensorRule({ defaultSource: null }), buildDevice());

    expect(getSourceDeviceId(rule)).toBe(DEVICE_ID);
  });
});

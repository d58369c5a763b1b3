import { buildDevice, buildPendingDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { parseRow } from './parseRow';
import { trackMetricFaults } from './trackMetricFaults';

const faultyDevice = buildDevice({
  metricFaults: { soilPh: { reason: 'outOfRange', receivedValue: 15, consecutiveCount: 2 } },
});

function trackSoilPh(values: unknown[], device = buildPendingDevice()) {
  const rows = values.map((soilPh, index) => parseRow({ soilPh }, NOW + 1 + index, device).row);
  return trackMetricFaults(device, rows);
}

describe('trackMetricFaults', () => {
  it.each([
    [[6.4, null], ['soilPh']],
    [[null, 'nan', 15], []],
  ])('after %j has the reportedMetrics %j', (values, expected) => {
    expect(trackSoilPh(values).reportedMetrics).toEqual(expected);
  });

  it.each([
    [[6.4, null, 'nan', 15], 3],
    [[15, 6.4, null], 1],
    [[15, 6.4], undefined],
    [[null, null], undefined],
  ])('after %j has the consecutiveCount %s', (values, expected) => {
    expect(trackSoilPh(values).metricFaults.soilPh?.consecutiveCount).toBe(expected);
  });

  it("continues the device's consecutiveCount", () => {
    expect(trackSoilPh([null], faultyDevice).metricFaults.soilPh?.consecutiveCount).toBe(3);
  });

  it('does not count a replacement of the latest reading again', () => {
    const { row } = parseRow({ soilPh: 16 }, NOW, faultyDevice);

    expect(trackMetricFaults(faultyDevice, [row]).metricFaults.soilPh?.consecutiveCount).toBe(2);
  });

  it.each([
    [[15], 'outOfRange'],
    [['nan', 15], 'outOfRange'],
    [[6.4, 'nan'], 'notANumber'],
    [[15, 6.4, 15], 'outOfRange'],
  ])('starts one fault for %j, with the reason %s', (values, reason) => {
    expect(trackSoilPh(values).startedFaults).toMatchObject([{ metric: 'soilPh', reason }]);
  });

  it.each([[[6.4, null]], [['nan', '']]])('starts no fault for %j', (values) => {
    expect(trackSoilPh(values).startedFaults).toEqual([]);
  });

  it('starts no second fault while one continues', () => {
    expect(trackSoilPh(['nan', 16], faultyDevice).startedFaults).toEqual([]);
  });
});

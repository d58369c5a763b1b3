import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildPendingDevice } from '@/test/builders/devices';
import { buildGreenhouse, OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';

import { listGreenhousesWithoutLimitAlerts } from './alertCoverage';

describe('listGreenhousesWithoutLimitAlerts', () => {
  const greenhouses = [buildGreenhouse()];

  it.each([
    ['no threshold', []],
    ['a disabled threshold', [buildThreshold({ enabled: false })]],
    ['a threshold without bounds', [buildThreshold({ min: null, max: null })]],
    ['only the threshold of another', [buildThreshold({ greenhouseId: OTHER_GREENHOUSE_ID })]],
  ])('includes a greenhouse with %s', (_description, thresholds) => {
    expect(listGreenhousesWithoutLimitAlerts(greenhouses, [buildDevice()], thresholds)).toEqual(
      greenhouses,
    );
  });

  it('omits a greenhouse with an alerting threshold', () => {
    expect(
      listGreenhousesWithoutLimitAlerts(greenhouses, [buildDevice()], [buildThreshold()]),
    ).toEqual([]);
  });

  it('omits a greenhouse that has received no reading', () => {
    expect(listGreenhousesWithoutLimitAlerts(greenhouses, [buildPendingDevice()], [])).toEqual([]);
  });
});

import { DEVICE_ID } from '@/test/builders/devices';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
import { listReadings } from '@/test/server/readings';
import { createTestContext, type TestContext } from '@/test/server/testContext';

const calibration = { scale: 0.001, offset: 0 };
const input = { deviceId: DEVICE_ID, metric: 'soilEcMsCm', calibration } as const;

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPairedDevice(context);
});

describe('calibrateDevice', () => {
  it('changes later readings only', async () => {
    await device.sendReading({ soilEcMsCm: 18 });
    await context.callFunction('calibrateDevice', input);
    context.advanceTime(1000);

    await device.sendReading({ soilEcMsCm: 1400 });

    expect(await listReadings(context)).toMatchObject([{ soilEcMsCm: 18 }, { soilEcMsCm: 1.4 }]);
  });

  it.each([null, { scale: 1, offset: 0 }])(
    "removes only that metric's calibration for %j",
    async (newCalibration) => {
      await context.callFunction('calibrateDevice', input);
      await context.callFunction('calibrateDevice', { ...input, metric: 'lightLux' });

      await context.callFunction('calibrateDevice', { ...input, calibration: newCalibration });

      expect((await device.getDocument())?.calibrations).toEqual({ lightLux: calibration });
    },
  );

  it('logs a repeated change once', async () => {
    await context.callFunction('calibrateDevice', input);

    await context.callFunction('calibrateDevice', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'calibrateDevice',
        detail: { metric: 'soilEcMsCm', before: null, after: calibration },
      },
    ]);
  });

  it.each([
    [{ scale: 0, offset: 0 }, '"scale" is invalid (scaleIsZero) in {"scale":0,"offset":0}'],
    [{ scale: 2 }, '"calibration.offset" is required'],
  ])('refuses %j', async (invalidCalibration, message) => {
    await expect(
      context.callFunction('calibrateDevice', {
        ...input,
        calibration: invalidCalibration as never,
      }),
    ).rejects.toThrow(message);
  });
});

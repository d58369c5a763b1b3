import type { SensorValues } from '@/domain/metrics';
import type { EpochMs } from '@/domain/time';

import type { ClimateModel } from '../simulator/ClimateModel';
import { DeviceApiClient } from '../simulator/DeviceApiClient';
import type { DeviceTransport } from '../simulator/deviceTransport';
import { runController, startClimate } from '../simulator/runInRealTime';
import { SimulatedController } from '../simulator/SimulatedController';
import type { DemoServer } from './DemoServer';
import type { DeviceScenario } from './types';

interface ControllerInputs {
  transport: DeviceTransport;
  getTime: () => EpochMs;
  getValues: () => SensorValues;
}

function readSensors(
  { metrics, calibration }: DeviceScenario,
  values: SensorValues,
): Partial<SensorValues> {
  return Object.fromEntries(
    metrics.map((metric) => {
      const value = values[metric];
      const isConverted = value !== null && metric === calibration?.metric;
      return [metric, isConverted ? value / calibration.scale : value];
    }),
  );
}

/**
 * One greenhouse's controllers. The same instances replay the past and then run live, so relay
 * states and the reading interval continue without a break.
 */
export class DemoControllers {
  private readonly controllers: SimulatedController[] = [];
  private inputs: ControllerInputs;

  constructor(server: DemoServer, initialValues: SensorValues) {
    this.inputs = {
      transport: server.transport,
      getTime: () => server.now,
      getValues: () => initialValues,
    };
  }

  addController(device: DeviceScenario, deviceId: string, pairingCode: string): void {
    this.controllers.push(
      new SimulatedController({
        client: new DeviceApiClient(deviceId, pairingCode, (request) =>
          this.inputs.transport(request),
        ),
        getTime: () => this.inputs.getTime(),
        readSensors: () => readSensors(device, this.inputs.getValues()),
        network: device.network,
      }),
    );
  }

  setSensorValues(values: SensorValues): void {
    this.inputs.getValues = () => values;
  }

  async runLoopOnce(): Promise<void> {
    for (const controller of this.controllers) await controller.runLoopOnce();
  }

  startLiveOperation(transport: DeviceTransport, climate: ClimateModel): void {
    this.inputs = { transport, getTime: Date.now, getValues: () => climate.getValues() };
    startClimate(climate, this.controllers);
    for (const controller of this.controllers) {
      // Removing a demo device in the app revokes its secret, which must not end `npm run dev`.
      runController(controller).catch((error) =>
        console.log(`A demo controller stopped. ${String(error)}`),
      );
    }
  }
}

import { calibrateDevice } from './calibrateDevice';
import { createDevice } from './createDevice';
import { removeDevice } from './removeDevice';
import { renameDevice } from './renameDevice';
import { renewPairingCode } from './renewPairingCode';
import { rotateDeviceSecret } from './rotateDeviceSecret';

export const deviceCallables = {
  calibrateDevice,
  createDevice,
  removeDevice,
  renameDevice,
  renewPairingCode,
  rotateDeviceSecret,
};

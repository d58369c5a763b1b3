import { renderUnicodeCompact } from 'uqr';

import { ROLES } from '@/domain/permissions';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import {
  DEV_ENVIRONMENT,
  getFunctionUrl,
  getWebUrl,
  LOOPBACK_ADDRESS,
} from '../emulators/environments';

function formatPhoneInstructions(host: string): string {
  if (host === LOOPBACK_ADDRESS) return 'restart with "npm run dev -- --lan"';
  const expoUrl = `exp://${host}:${DEV_ENVIRONMENT.webPort}`;
  return `open ${expoUrl} in Expo Go, or scan this code\n\n${renderUnicodeCompact(expoUrl)}`;
}

export function formatReadyMessage(host: string): string {
  return [
    'Tonkla is ready. Press Ctrl-C to stop.',
    '',
    `  App         ${getWebUrl(DEV_ENVIRONMENT, host)}`,
    `  Device API  ${getFunctionUrl(DEV_ENVIRONMENT, 'handleDeviceRequest', host)}`,
    `  Phone       ${formatPhoneInstructions(host)}`,
    '',
    `Test logins (password: ${DEMO_PASSWORD})`,
    '',
    ...ROLES.map((role) => `  ${role.padEnd(12)}${DEMO_LOGINS[role].email}`),
  ].join('\n');
}

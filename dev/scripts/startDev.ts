import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEV_ENVIRONMENT, listPorts, LOOPBACK_ADDRESS } from '../emulators/environments';
import { wrapWithEmulators } from './emulatorCommand';
import { getExpoVariables } from './expoCli';
import { getFunctionsBuildOptions } from './functionsBundle';
import { createLanEnvironment, selectLanAddress } from './lanAccess';
import { assertEmulatorToolsInstalled, assertPortsFree } from './prerequisites';
import { runCommands, type Command } from './runCommands';
import { runScript } from './runScript';
import { watchBundle } from './watchBundle';

function buildCommands(isLanEnabled: boolean): Command[] {
  const host = isLanEnabled ? selectLanAddress(networkInterfaces()) : LOOPBACK_ADDRESS;
  const environment = isLanEnabled ? createLanEnvironment(DEV_ENVIRONMENT) : DEV_ENVIRONMENT;
  const expoHostFlag = isLanEnabled ? '--lan' : '--localhost';
  return [
    wrapWithEmulators(
      { name: 'server', args: ['node', '--import', 'tsx', 'dev/scripts/runDemoFarm.ts', host] },
      environment,
    ),
    {
      name: 'app',
      args: ['expo', 'start', 'dev', '--go', expoHostFlag, '--port', String(environment.webPort)],
      variables: getExpoVariables(environment, host),
    },
  ];
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  assertEmulatorToolsInstalled();
  await assertPortsFree(listPorts(DEV_ENVIRONMENT));
  const commands = buildCommands(values.lan);
  await watchBundle(getFunctionsBuildOptions(DEV_ENVIRONMENT));

  console.log('Starting the emulators and Expo. The first start takes a minute or two.');
  const outcome = await runCommands(commands);
  if (outcome !== 'interrupted') throw new Error('A dev process exited; its output is above.');
  // The esbuild watcher would keep this process alive.
  process.exit(0);
});

import { FUNCTIONS_REGION } from '@/domain/callables';
import devConfig from '@/firebase.dev.json';
import testConfig from '@/firebase.test.json';

export const LOOPBACK_ADDRESS = '127.0.0.1';
/** The SDK requires a key, and the emulators accept any. */
export const EMULATOR_API_KEY = 'emulator';

/** The environments share no port, so `npm test` can run while `npm run dev` does. */
export interface Environment {
  name: 'dev' | 'test';
  /** The `demo-` prefix stops the Firebase CLI from reaching a real project. */
  projectId: string;
  configPath: string;
  config: typeof devConfig;
  webPort: number;
}

export const DEV_ENVIRONMENT: Environment = {
  name: 'dev',
  projectId: 'demo-tonkla',
  configPath: 'firebase.dev.json',
  config: devConfig,
  webPort: 8081,
};

export const TEST_ENVIRONMENT: Environment = {
  name: 'test',
  projectId: 'demo-tonkla-test',
  configPath: 'firebase.test.json',
  config: testConfig,
  webPort: 18081,
};

export function getEnvironment(name: string | undefined): Environment {
  return name === 'dev' ? DEV_ENVIRONMENT : TEST_ENVIRONMENT;
}

export function listPorts({ config, webPort }: Environment): number[] {
  const { ui, singleProjectMode, ...emulators } = config.emulators;
  const emulatorPorts = Object.values(emulators).map(({ port }) => port);
  return [...emulatorPorts, emulators.firestore.websocketPort, webPort];
}

export function getWebUrl({ webPort }: Environment, host = LOOPBACK_ADDRESS): string {
  return `http://${host}:${webPort}`;
}

export function getAuthUrl({ config }: Environment, host = LOOPBACK_ADDRESS): string {
  return `http://${host}:${config.emulators.auth.port}`;
}

export function getFunctionUrl(
  { config, projectId }: Environment,
  functionName: string,
  host = LOOPBACK_ADDRESS,
): string {
  const { port } = config.emulators.functions;
  return `http://${host}:${port}/${projectId}/${FUNCTIONS_REGION}/${functionName}`;
}

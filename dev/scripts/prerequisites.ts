import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_ADDRESS } from '../emulators/environments';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorToolsInstalled(searchPath = process.env.PATH): void {
  const messages: string[] = [];
  // macOS has a `java` stub on PATH even without a runtime, so the command must be run.
  if (spawnSync('java', ['-version'], { env: { ...process.env, PATH: searchPath } }).status !== 0) {
    messages.push(
      'Java is not on PATH. The Firestore emulator needs it: install Java 17 or later.',
    );
  }
  if (which.sync('firebase', { nothrow: true, path: searchPath }) === null) {
    messages.push('The Firebase CLI is not on PATH. Run "npm install --global firebase-tools@14".');
  }
  if (messages.length > 0) throw new Error(messages.join('\n'));
}

export function findChromiumPath(configuredPath = process.env.CHROMIUM_PATH): string {
  const commands = configuredPath ? [configuredPath] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH.`,
  );
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_ADDRESS, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  const busyPorts: number[] = [];
  for (const port of ports) {
    if (!(await isPortFree(port))) busyPorts.push(port);
  }
  if (busyPorts.length > 0) {
    throw new Error(
      `Port in use: ${busyPorts.join(', ')}. Stop the program that listens there ` +
        `("lsof -i :${busyPorts[0]}" names it) and try again.`,
    );
  }
}

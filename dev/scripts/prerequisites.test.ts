import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { assertEmulatorToolsInstalled, assertPortsFree, findChromiumPath } from './prerequisites';

describe('assertEmulatorToolsInstalled', () => {
  it.each(['Java', 'The Firebase CLI'])('reports that %s is missing', (toolName) => {
    expect(() => assertEmulatorToolsInstalled('/nonexistent')).toThrow(
      `${toolName} is not on PATH`,
    );
  });
});

describe('findChromiumPath', () => {
  it('returns the configured executable', () => {
    expect(findChromiumPath(process.execPath)).toBe(process.execPath);
  });

  it('names a configured path that does not exist', () => {
    expect(() => findChromiumPath('/nonexistent/chromium')).toThrow('tried /nonexistent/chromium');
  });
});

describe('assertPortsFree', () => {
  const server = createServer();
  afterEach(() => server.close());

  it('names a port that is in use', async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;

    await expect(assertPortsFree([port])).rejects.toThrow(`Port in use: ${port}.`);
  });
});

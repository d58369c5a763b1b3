import { Readable } from 'node:stream';

import type { Request } from 'firebase-functions/https';

import { readDeviceRequest } from './readDeviceRequest';

function buildHttpRequest(unreadChunks: string[], rawBody?: Buffer) {
  return Object.assign(Readable.from(unreadChunks), { headers: {}, rawBody }) as Request;
}

describe('readDeviceRequest', () => {
  it('uses rawBody when the framework has read the body', async () => {
    const { rawBody } = await readDeviceRequest(buildHttpRequest([], Buffer.from('{}')));

    expect(rawBody.toString()).toBe('{}');
  });

  it('reads the stream of a request without a Content-Type', async () => {
    const { rawBody } = await readDeviceRequest(buildHttpRequest(['{', '}']));

    expect(rawBody.toString()).toBe('{}');
  });
});

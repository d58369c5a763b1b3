import type { HttpsFunction } from 'firebase-functions/https';

import { enforceInputLimits } from './enforceInputLimits';

async function sendBody(text: string) {
  const callable = jest.fn();
  const request = { rawBody: Buffer.from(text), body: JSON.parse(text) };
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };
  await enforceInputLimits(callable as unknown as HttpsFunction)(request, response);
  return { callable, response };
}

function buildNestedArrays(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

it.each([
  ['65,536 bytes', '{}'.padEnd(65_536)],
  ['16 levels', buildNestedArrays(16)],
])('passes a body with %s to the callable', async (_, text) => {
  const { callable } = await sendBody(text);

  expect(callable).toHaveBeenCalled();
});

it.each([
  ['65,537 bytes', '{}'.padEnd(65_537)],
  ['17 levels', buildNestedArrays(17)],
  ['30,000 levels', buildNestedArrays(30_000)],
  ['the key @type', '{"data":{"name":{"@type":"unknown"}}}'],
])('refuses a body with %s', async (_, text) => {
  const { response } = await sendBody(text);

  expect(response.status).toHaveBeenCalledWith(400);
  expect(response.json.mock.lastCall).toMatchObject([
    { error: { details: { reason: 'invalidInput' } } },
  ]);
});

import { buildSync } from 'esbuild';
import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { TestContext } from '@/test/server/testContext';

import { dependencies } from '../package.json';
import { createFunctions } from './createFunctions';

jest.mock('firebase-functions/logger');

describe('the production entry point', () => {
  const functions = jest.requireActual<Record<string, HttpsFunction>>('./index');
  const endpoints = Object.values(functions).map(({ __endpoint }) => __endpoint);

  it('declares the region, memory, timeout and secret of every function', () => {
    const expected = {
      region: ['asia-southeast1'],
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      secretEnvironmentVariables: [{ key: 'APNS_KEY' }],
    };

    expect(endpoints).toMatchObject(endpoints.map(() => expected));
  });

  it('caps every function at 10 instances or fewer', () => {
    expect(Math.max(...endpoints.map(({ maxInstances }) => Number(maxInstances)))).toBe(10);
  });

  it('imports exactly the packages of functions/package.json', () => {
    const { metafile } = buildSync({
      entryPoints: [`${__dirname}/index.ts`],
      bundle: true,
      platform: 'node',
      packages: 'external',
      metafile: true,
      write: false,
    });

    const packageNames = Object.values(metafile.outputs)
      .flatMap(({ imports }) => imports)
      .filter(({ path }) => !path.startsWith('node:'))
      .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)?.[0]);
    expect([...new Set(packageNames)].sort()).toEqual(Object.keys(dependencies));
  });
});

it('fails a scheduled function whose step failed, so that Cloud Scheduler retries it', async () => {
  const context = new TestContext();
  jest.spyOn(context.backupExporter, 'exportDatabase').mockRejectedValue(new Error('UNAVAILABLE'));
  const job = createFunctions(() => context.getRequestContext()).runDailyJob as ScheduleFunction;

  await expect(job.run({ scheduleTime: '2027-01-11T19:00:00Z' })).rejects.toThrow(
    'runDailyJob had failed steps: backUpDatabase',
  );
});

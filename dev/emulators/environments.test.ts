import { DEV_ENVIRONMENT, getFunctionUrl, listPorts, TEST_ENVIRONMENT } from './environments';

it('gives the dev and test environments no common port', () => {
  const devPorts = listPorts(DEV_ENVIRONMENT);

  expect(listPorts(TEST_ENVIRONMENT).filter((port) => devPorts.includes(port))).toEqual([]);
});

it('serves the device API at its documented address', () => {
  expect(getFunctionUrl(DEV_ENVIRONMENT, 'handleDeviceRequest')).toBe(
    'http://127.0.0.1:5001/demo-tonkla/asia-southeast1/handleDeviceRequest',
  );
});

import { getParentPath } from './useGoBack';

it.each([
  ['/greenhouses/new', '/'],
  ['/greenhouses/melon-house', '/'],
  ['/greenhouses/melon-house/history', '/greenhouses/melon-house'],
  ['/greenhouses/melon-house/rules/heat-rule', '/greenhouses/melon-house/rules'],
  ['/greenhouses/melon-house/devices/new', '/greenhouses/melon-house'],
  ['/greenhouses/melon-house/equipment/fan', '/greenhouses/melon-house'],
  ['/users/invite', '/users'],
  ['/export', '/'],
])('the parent of %s is %s', (pathname, expected) => {
  expect(getParentPath(pathname)).toBe(expected);
});

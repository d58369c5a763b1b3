import { readdirSync } from 'node:fs';
import path from 'node:path';

import { EQUIPMENT_ID, RULE_ID } from '@/test/builders/control';
import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { INVITE_ID } from '@/test/builders/teams';

/** The screens under `directory` of app/, sorted, as relative paths without the extension. */
export function listRoutes(directory: string) {
  const routeDirectory = path.resolve(__dirname, '../../app', directory);
  return readdirSync(routeDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !/_layout|\+native-intent/.test(fileName))
    .map((fileName) => fileName.replace(/\.tsx$/, '').replaceAll(path.sep, '/'))
    .sort();
}

/** The URL that opens `route` for the builders' default documents. */
export function getRouteUrl(route: string) {
  return `/${route.replace(/\/?index$/, '')}`
    .replace('[greenhouseId]', GREENHOUSE_ID)
    .replace('[deviceId]', DEVICE_ID)
    .replace('[equipmentId]', EQUIPMENT_ID)
    .replace('[ruleId]', RULE_ID)
    .replace('[inviteId]', INVITE_ID);
}

import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { NOW } from '@/test/builders/organisation';
import { buildLogEntry } from '@/test/builders/teams';

import type { buildGreenhouseDocuments } from './greenhouseDocuments';
import type { FarmIdentity } from './types';

const ENTRY_INTERVAL_MS = 157 * MINUTE_MS;

export function buildLogEntries(
  { orgId, owner }: FarmIdentity,
  { greenhouse, equipment, rules, thresholds }: ReturnType<typeof buildGreenhouseDocuments>,
) {
  const [fan, pump] = equipment;
  const [rule] = rules;
  const [threshold] = thresholds;
  const { name: greenhouseName, timezone } = greenhouse;
  const byOwner = { userId: owner.userId, userName: owner.displayName, greenhouseName };
  const byServer = { userId: null, userName: null, greenhouseName };
  const cause = { kind: 'ruleTriggered', ruleId: rule.id, rule } as const;
  const exportRange = { startTime: NOW - 8 * DAY_MS, endTime: NOW - DAY_MS, timezone };
  const entries = [
    buildLogEntry(
      { action: 'switchAutomatically', detail: { action: 'on', cause } },
      { ...byServer, targetType: 'equipment', targetName: fan.name },
    ),
    buildLogEntry(
      { action: 'switchEquipment', detail: { action: 'on', durationMin: 5 } },
      { ...byOwner, targetType: 'equipment', targetName: pump.name },
    ),
    buildLogEntry(
      {
        action: 'updateThreshold',
        detail: { before: { ...threshold, max: 38 }, after: threshold },
      },
      { ...byOwner, targetType: 'threshold', targetName: greenhouseName },
    ),
    buildLogEntry(
      { action: 'saveRule', detail: { before: null, after: rule } },
      { ...byOwner, targetType: 'rule', targetName: fan.name },
    ),
    buildLogEntry(
      { action: 'exportReadings', detail: { ...exportRange, metrics: [...SENSOR_METRIC_KEYS] } },
      { ...byOwner, targetType: 'export', targetName: greenhouseName },
    ),
    buildLogEntry(
      { action: 'createInvite', detail: { after: { role: 'viewer', greenhouseNames: null } } },
      { ...byOwner, greenhouseName: null, targetType: 'invite', targetName: 'student@example.com' },
    ),
  ];
  return entries.map((entry, index) => ({
    ...entry,
    id: `${orgId}-entry-${index}`,
    orgId,
    ts: NOW - (index + 1) * ENTRY_INTERVAL_MS,
  }));
}

import { ALERT_SCENES } from './alerts';
import { AUTH_SCENES } from './auth';
import { COMPARE_SCENES } from './compare';
import { DASHBOARD_SCENES } from './dashboard';
import { DEVICE_SCENES } from './devices';
import { EQUIPMENT_SCENES } from './equipment';
import { EXPORT_SCENES } from './export';
import { GREENHOUSE_SCENES } from './greenhouses';
import { HISTORY_SCENES } from './history';
import { INVITE_SCENES } from './invites';
import { MEMBER_SCENES } from './members';
import { RULE_SCENES } from './rules';
import { SETTINGS_SCENES } from './settings';
import { SHELL_SCENES } from './shell';
import { THRESHOLD_SCENES } from './thresholds';
import { USAGE_LOG_SCENES } from './usageLog';

export const SCENES = [
  ...AUTH_SCENES,
  ...INVITE_SCENES,
  ...DASHBOARD_SCENES,
  ...SHELL_SCENES,
  ...GREENHOUSE_SCENES,
  ...DEVICE_SCENES,
  ...EQUIPMENT_SCENES,
  ...RULE_SCENES,
  ...THRESHOLD_SCENES,
  ...ALERT_SCENES,
  ...HISTORY_SCENES,
  ...COMPARE_SCENES,
  ...EXPORT_SCENES,
  ...MEMBER_SCENES,
  ...USAGE_LOG_SCENES,
  ...SETTINGS_SCENES,
];

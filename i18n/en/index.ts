import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { compare } from './compare';
import { dashboard } from './dashboard';
import { devices } from './devices';
import { equipment } from './equipment';
import { errors } from './errors';
import { csvExport } from './export';
import { greenhouses } from './greenhouses';
import { history } from './history';
import { hostedSignIn } from './hostedSignIn';
import { invites } from './invites';
import { members } from './members';
import { metrics } from './metrics';
import { navigation } from './navigation';
import { push } from './push';
import { rules } from './rules';
import { settings } from './settings';
import { thresholds } from './thresholds';
import { usageLog } from './usageLog';

export const en = {
  alerts,
  auth,
  common,
  compare,
  dashboard,
  devices,
  equipment,
  errors,
  export: csvExport,
  greenhouses,
  history,
  hostedSignIn,
  invites,
  members,
  metrics,
  navigation,
  push,
  rules,
  settings,
  thresholds,
  usageLog,
};

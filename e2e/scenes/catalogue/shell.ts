import { getMembershipId } from '@/domain/teams/types';
import { HOUR_MS } from '@/domain/time';
import { buildAlert } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

import { adminServices } from '../../support/adminServices';
import { fillField, pressButton, pressControlContaining, setAirTemperature } from '../steps';
import type { Scene, SceneContext } from '../types';

const { firestore } = adminServices;

/** The banner shows only an alert that opened after the app started, which was near `NOW`. */
function openAlert({ farm }: SceneContext) {
  const { orgId, greenhouseId, deviceId } = farm.ids;
  const id = `${orgId}-new-alert`;
  const openedAt = NOW + HOUR_MS;
  const alert = buildAlert({ id, orgId, greenhouseId, deviceId, value: 36.2, limit: 35, openedAt });
  return firestore.collection('alerts').doc(id).set(alert);
}

function deleteOwnerMembership({ farm }: SceneContext) {
  const membershipId = getMembershipId(farm.ids.orgId, farm.owner.userId);
  return firestore.collection('memberships').doc(membershipId).delete();
}

/** React throws when it renders an object as text. */
function corruptGreenhouseName({ farm }: SceneContext) {
  return firestore.collection('greenhouses').doc(farm.ids.greenhouseId).update({ name: {} });
}

export const SHELL_SCENES: Scene[] = [
  {
    name: 'shell-drawer',
    path: '/',
    steps: [pressButton('navigation.openMenu')],
    expectedText: 'navigation.signOut',
    isAudited: true,
  },
  {
    name: 'shell-drawer-extreme',
    path: '/',
    farm: 'extreme',
    steps: [pressButton('navigation.openMenu')],
    expectedText: 'navigation.signOut',
  },
  {
    name: 'shell-organisation-dialog',
    path: '/',
    farm: 'extreme',
    steps: [
      pressButton('navigation.openMenu'),
      pressControlContaining('button', 'navigation.switchOrganisation'),
    ],
    expectedText: 'navigation.switchOrganisation',
  },
  {
    name: 'shell-not-found',
    path: '/unknown-page',
    expectedText: 'navigation.notFound.title',
    isAudited: true,
  },
  {
    name: 'shell-no-access',
    path: '/users',
    account: 'viewer',
    expectedText: 'navigation.noAccess.title',
  },
  {
    name: 'shell-discard-dialog',
    path: '/greenhouses/[greenhouseId]/edit',
    steps: [fillField('common.name', '2'), pressButton('common.back')],
    expectedText: 'navigation.unsavedChanges.title',
  },
  {
    name: 'shell-new-alert',
    path: '/',
    changesFarm: true,
    steps: [setAirTemperature(36.2), openAlert],
    expectedText: 'push.threshold.title.airTempC.high',
  },
  {
    name: 'shell-membership-ended',
    path: '/',
    farm: 'extreme',
    changesFarm: true,
    steps: [deleteOwnerMembership],
    expectedText: 'navigation.membershipEnded',
  },
  {
    name: 'shell-greenhouse-not-found',
    path: '/greenhouses/unknown',
    expectedText: 'navigation.missingGreenhouse.notFound',
  },
  {
    name: 'shell-session-error',
    path: '/',
    failingCollection: 'memberships',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'shell-crash',
    path: '/',
    changesFarm: true,
    steps: [corruptGreenhouseName],
    expectedText: 'navigation.crash.message',
  },
];

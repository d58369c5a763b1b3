import { buildInviteSummary } from '@/test/builders/teams';

import {
  disconnectNetwork,
  pressButton,
  pressControl,
  pressControlContaining,
  scrollToHeading,
} from '../steps';
import type { Scene } from '../types';

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', path: '/settings', expectedText: 'settings.display.title', isAudited: true },
  {
    name: 'settings-extreme',
    path: '/settings',
    farm: 'extreme',
    pushPermission: 'denied',
    expectedText: 'settings.notifications.denied.title',
  },
  {
    name: 'settings-offline',
    path: '/settings',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'settings-name-dialog',
    path: '/settings',
    steps: [pressButton('settings.profile.edit')],
    expectedText: 'common.cancel',
  },
  {
    name: 'settings-leave-dialog',
    path: '/settings',
    account: 'viewer',
    steps: [pressButton('settings.leave.action')],
    expectedText: 'settings.leave.message',
  },
  {
    name: 'settings-last-owner-dialog',
    path: '/settings',
    steps: [pressButton('settings.leave.action')],
    expectedText: 'settings.lastOwner.transfer',
  },
  {
    name: 'settings-delete-organisation-dialog',
    path: '/settings',
    farm: 'extreme',
    steps: [pressButton('settings.deleteOrganisation.action')],
    expectedText: 'settings.deleteOrganisation.acknowledgement',
  },
  {
    name: 'settings-delete-account-dialog',
    path: '/settings',
    account: 'viewer',
    steps: [pressButton('settings.deleteAccount.action')],
    expectedText: 'settings.deleteAccount.message',
  },
  {
    name: 'settings-delete-account-invalid',
    path: '/settings',
    account: 'viewer',
    steps: [pressButton('settings.deleteAccount.action'), pressButton('common.delete')],
    expectedText: 'errors.passwordRequired',
  },
  {
    name: 'settings-rename-organisation-refused',
    path: '/settings',
    callRefusals: { renameOrganisation: 'permissionDenied' },
    steps: [
      pressControlContaining('button', 'settings.organisation.rename'),
      pressButton('common.save'),
    ],
    expectedText: 'errors.permissionDenied',
  },
  {
    name: 'settings-pending-invite',
    path: '/settings',
    callResults: {
      listPendingInvites: { state: 'emailVerified', invites: [buildInviteSummary()] },
    },
    steps: [scrollToHeading('settings.organisation.title')],
    expectedText: 'settings.organisation.invite',
  },
  {
    name: 'settings-notifications-off',
    path: '/settings',
    farm: 'noGreenhouses',
    changesFarm: true,
    steps: [pressControl('switch', 'settings.notifications.toggle')],
    expectedText: 'settings.notifications.disabled',
  },
  {
    name: 'settings-push-test-sent',
    path: '/settings',
    pushPermission: 'unsupported',
    callResults: { sendTestPush: { sentCount: 2, failedCount: 0 } },
    steps: [pressButton('settings.pushTest.action')],
    expectedText: 'settings.notifications.unsupported.title',
  },
];

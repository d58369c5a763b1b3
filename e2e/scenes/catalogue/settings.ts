import { disconnectNetwork, pressButton } from '../steps';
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
];

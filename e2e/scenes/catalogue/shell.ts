import { fillField, pressButton, pressControlContaining } from '../steps';
import type { Scene } from '../types';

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
];

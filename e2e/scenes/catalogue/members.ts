import { fillField, pressButton, pressControlContaining } from '../steps';
import type { Scene } from '../types';

export const MEMBER_SCENES: Scene[] = [
  { name: 'members', path: '/users', expectedText: 'members.invites.renew', isAudited: true },
  {
    name: 'members-extreme',
    path: '/users',
    farm: 'extreme',
    expectedText: 'members.invites.renew',
  },
  {
    name: 'members-loading',
    path: '/users',
    pendingCollection: 'invites',
    expectedText: 'navigation.users',
  },
  {
    name: 'members-error',
    path: '/users',
    failingCollection: 'invites',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'members-empty',
    path: '/users',
    farm: 'newOrganisation',
    expectedText: 'members.empty.title',
  },
  {
    name: 'members-edit-dialog',
    path: '/users',
    farm: 'extreme',
    steps: [pressControlContaining('button', 'common.roles.operator')],
    expectedText: 'members.access.role',
  },
  {
    name: 'members-edit-refused',
    path: '/users',
    callRefusals: { updateMember: 'unknownGreenhouse' },
    steps: [
      pressControlContaining('button', 'common.roles.operator'),
      pressControlContaining('radio', 'common.roles.manager'),
      pressButton('common.save'),
    ],
    expectedText: 'errors.unknownGreenhouse',
    isAudited: true,
  },
  {
    name: 'members-remove-dialog',
    path: '/users',
    steps: [
      pressControlContaining('button', 'common.roles.operator'),
      pressButton('members.removal.open'),
    ],
    expectedText: 'members.removal.message',
  },
  {
    name: 'members-last-owner-dialog',
    path: '/users',
    steps: [pressControlContaining('button', 'members.ownName')],
    expectedText: 'members.edit.lastOwnerTitle',
  },
  {
    name: 'members-revoke-dialog',
    path: '/users',
    steps: [pressControlContaining('button', 'members.invites.revoke')],
    expectedText: 'members.invites.revokeTitle',
  },
  {
    name: 'members-invite',
    path: '/users/invite',
    expectedText: 'members.form.emailsHint',
    isAudited: true,
  },
  {
    name: 'members-invite-saving',
    path: '/users/invite',
    steps: [
      fillField('members.form.emails', 'first@example.com, second@example.com'),
      pressButton('members.form.submitSeveral'),
    ],
    expectedText: 'members.results.sending',
  },
  {
    name: 'members-invite-saved',
    path: '/users/invite',
    callResults: { createInvite: { inviteId: '1' } },
    steps: [
      fillField('members.form.emails', 'first@example.com, second@example.com'),
      pressButton('members.form.submitSeveral'),
    ],
    expectedText: 'members.share.clipboard.message',
  },
];

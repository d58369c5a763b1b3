import { NOW } from '@/test/builders/organisation';
import { buildInvite } from '@/test/builders/teams';

import { adminServices } from '../../support/adminServices';
import {
  disconnectNetwork,
  fillField,
  pressButton,
  pressControl,
  pressControlContaining,
} from '../steps';
import type { Scene, SceneContext } from '../types';

/** Adds enough invites for the filter bar and the actions on several invites to appear. */
function addClassInvites({ farm }: SceneContext) {
  const { orgId } = farm.ids;
  const invites = [{ expiresAt: NOW }, {}, {}].map((overrides, index) =>
    buildInvite({
      ...overrides,
      id: `${orgId}-class-invite-${index}`,
      orgId,
      email: `student${index + 1}.agriculture@school.example.com`,
    }),
  );
  const collection = adminServices.firestore.collection('invites');
  return Promise.all(invites.map((invite) => collection.doc(invite.id).set(invite)));
}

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
    name: 'members-offline',
    path: '/users',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'members-filtered',
    path: '/users',
    farm: 'noDevices',
    changesFarm: true,
    steps: [addClassInvites, pressControl('radio', 'members.filter.invites')],
    expectedText: 'members.invites.renewAll',
  },
  {
    name: 'members-no-match',
    path: '/users',
    farm: 'noDevices',
    changesFarm: true,
    steps: [addClassInvites, fillField('members.filter.search', 'teacher')],
    expectedText: 'members.filter.noMatchTitle',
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
    name: 'members-invite-invalid',
    path: '/users/invite',
    steps: [
      pressControl('radio', 'members.access.scopes.selected'),
      pressButton('members.form.submit'),
    ],
    expectedText: 'members.access.greenhouseRequired',
  },
  {
    name: 'members-invite-refused',
    path: '/users/invite',
    callRefusals: { createInvite: 'memberLimitReached' },
    steps: [
      fillField('members.form.emails', 'first@example.com, second.example.com'),
      pressButton('members.form.submit'),
    ],
    expectedText: 'members.results.editFailed',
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

import { buildInviteSummary } from '@/test/builders/teams';

import { getLongThaiName } from '../farms/names';
import { disconnectNetwork, fillField, pressButton } from '../steps';
import type { Scene } from '../types';

const invite = buildInviteSummary({
  organisationName: getLongThaiName('Demo School'),
  invitedByName: getLongThaiName('Demo Owner'),
  greenhouseNames: [getLongThaiName('Melon House')],
});

export const INVITE_SCENES: Scene[] = [
  {
    name: 'invites-signed-out',
    path: '/invite/1',
    account: 'signedOut',
    expectedText: 'invites.intro.title',
  },
  {
    name: 'invites-loading',
    path: '/invite/1',
    account: 'noOrganisation',
    pendingCollection: 'memberships',
    expectedText: 'common.appName',
  },
  {
    name: 'invites-offer',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'pending', invite } },
    expectedText: 'invites.offer.accept',
    isAudited: true,
  },
  {
    name: 'invites-offer-saving',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'pending', invite: buildInviteSummary() } },
    steps: [pressButton('invites.offer.accept')],
    expectedText: 'invites.offer.accept',
  },
  {
    name: 'invites-offer-offline',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'pending', invite: buildInviteSummary() } },
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'invites-decline-dialog',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'pending', invite } },
    steps: [pressButton('invites.offer.decline')],
    expectedText: 'invites.offer.declineTitle',
  },
  {
    name: 'invites-expired',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'expired', invite } },
    expectedText: 'invites.unavailable.expired.title',
  },
  {
    name: 'invites-revoked',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'revoked', invite: buildInviteSummary() } },
    expectedText: 'invites.unavailable.revoked.title',
  },
  {
    name: 'invites-declined',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'declined', invite: buildInviteSummary() } },
    expectedText: 'invites.unavailable.declined.title',
  },
  {
    name: 'invites-not-found',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'notFound' } },
    expectedText: 'invites.unavailable.notFound.title',
  },
  {
    name: 'invites-already-member',
    path: '/invite/1',
    callResults: { getInvite: { state: 'accepted', invite: { ...invite, orgId: '[orgId]' } } },
    expectedText: 'invites.alreadyMember.title',
  },
  {
    name: 'invites-wrong-account',
    path: '/invite/1',
    callResults: { getInvite: { state: 'wrongAccount' } },
    expectedText: 'invites.unavailable.wrongAccount.title',
  },
  {
    name: 'invites-error',
    path: '/invite/1',
    callRefusals: { getInvite: 'serverUnavailable' },
    expectedText: 'errors.serverUnavailable',
  },
  {
    name: 'invites-verify-email',
    path: '/invite/1',
    account: 'unverified',
    callResults: { getInvite: { state: 'emailNotVerified' } },
    expectedText: 'invites.verification.sent',
  },
  {
    name: 'invites-empty',
    path: '/invite',
    account: 'noOrganisation',
    expectedText: 'invites.none.title',
    isAudited: true,
  },
  {
    name: 'invites-welcome',
    path: '/welcome',
    account: 'noOrganisation',
    expectedText: 'invites.welcome.createTitle',
    isAudited: true,
  },
  {
    name: 'invites-welcome-offer',
    path: '/welcome',
    account: 'noOrganisation',
    callResults: {
      listPendingInvites: { state: 'emailVerified', invites: [buildInviteSummary()] },
    },
    expectedText: 'invites.welcome.createInstead',
  },
  {
    name: 'invites-welcome-refused',
    path: '/welcome',
    account: 'noOrganisation',
    callRefusals: {
      listPendingInvites: 'serverUnavailable',
      createOrganisation: 'serverUnavailable',
    },
    steps: [fillField('auth.organisationName', 'Demo Farm'), pressButton('invites.welcome.create')],
    expectedText: 'invites.welcome.lookupFailed',
  },
];

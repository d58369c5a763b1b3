import { buildInviteSummary } from '@/test/builders/teams';

import { getLongThaiName } from '../farms/names';
import { pressButton } from '../steps';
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
    name: 'invites-offer',
    path: '/invite/1',
    account: 'noOrganisation',
    callResults: { getInvite: { state: 'pending', invite } },
    expectedText: 'invites.offer.accept',
    isAudited: true,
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
];

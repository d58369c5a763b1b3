import { deleteAccount } from './account/deleteAccount';
import { updateDisplayName } from './account/updateDisplayName';
import { createSignInCode } from './hostedSignIn/createSignInCode';
import { exchangeSignInCode } from './hostedSignIn/exchangeSignInCode';
import { acceptInvite } from './invites/acceptInvite';
import { createInvite } from './invites/createInvite';
import { declineInvite } from './invites/declineInvite';
import { getInvite } from './invites/getInvite';
import { listPendingInvites } from './invites/listPendingInvites';
import { renewInvite } from './invites/renewInvite';
import { revokeInvite } from './invites/revokeInvite';
import { leaveOrganisation } from './members/leaveOrganisation';
import { removeMember } from './members/removeMember';
import { updateMember } from './members/updateMember';
import { createOrganisation } from './organisations/createOrganisation';
import { deleteOrganisation } from './organisations/deleteOrganisation';
import { renameOrganisation } from './organisations/renameOrganisation';

export const teamCallables = {
  createOrganisation,
  renameOrganisation,
  deleteOrganisation,
  updateMember,
  removeMember,
  leaveOrganisation,
  createInvite,
  revokeInvite,
  renewInvite,
  getInvite,
  listPendingInvites,
  acceptInvite,
  declineInvite,
  updateDisplayName,
  deleteAccount,
  createSignInCode,
  exchangeSignInCode,
};

import type { TeamLogDetails } from '@/domain/teams/contract';
import type { AccessDescription } from '@/domain/teams/types';
import { formatGreenhouseNames } from '@/features/members/accessText';

import {
  listChanges,
  type EntryDescribers,
  type EntryText,
  type EntryTextContext,
} from './entryText';

function formatAccessFields(
  { t }: EntryTextContext,
  { role, greenhouseNames }: AccessDescription,
): Record<'role' | 'greenhouses', string> {
  return {
    role: t(`common.roles.${role}`),
    greenhouses: formatGreenhouseNames(t, greenhouseNames),
  };
}

function describeAccess(
  context: EntryTextContext,
  sentenceKey: EntryText['sentenceKey'],
  access: AccessDescription,
): EntryText {
  const { role, greenhouses } = formatAccessFields(context, access);
  return { sentenceKey, notes: [`${role} · ${greenhouses}`] };
}

export const TEAM_DESCRIBERS: EntryDescribers<keyof TeamLogDetails> = {
  createOrganisation: () => ({ sentenceKey: 'usageLog.entries.createOrganisation' }),
  renameOrganisation: (_context, names) => ({
    sentenceKey: 'usageLog.entries.renameOrganisation',
    values: names,
  }),
  updateDisplayName: (_context, names) => ({
    sentenceKey: 'usageLog.entries.updateDisplayName',
    values: names,
  }),
  updateMember: (context, detail) => ({
    sentenceKey: 'usageLog.entries.updateMember',
    changes: listChanges(context, detail, formatAccessFields),
  }),
  removeMember: (context, { before }) =>
    describeAccess(context, 'usageLog.entries.removeMember', before),
  leaveOrganisation: (context, { before }) =>
    describeAccess(context, 'usageLog.entries.leaveOrganisation', before),
  deleteAccount: (context, { before }) =>
    describeAccess(context, 'usageLog.entries.deleteAccount', before),
  createInvite: (context, { after }) =>
    describeAccess(context, 'usageLog.entries.createInvite', after),
  revokeInvite: (context, { before }) =>
    describeAccess(context, 'usageLog.entries.revokeInvite', before),
  declineInvite: (context, { before }) =>
    describeAccess(context, 'usageLog.entries.declineInvite', before),
  renewInvite: (context, detail) => ({
    sentenceKey: 'usageLog.entries.renewInvite',
    changes: listChanges(context, detail, ({ formatters, timezone }, expiresAt) => ({
      expiry: formatters.formatDate(expiresAt, timezone),
    })),
  }),
  acceptInvite(context, { before, after }) {
    if (before === null) return describeAccess(context, 'usageLog.entries.joinOrganisation', after);
    return {
      sentenceKey: 'usageLog.entries.acceptInvite',
      changes: listChanges(context, { before, after }, formatAccessFields),
    };
  },
};

import { useTranslation } from 'react-i18next';

import type { Invite } from '@/domain/teams/types';
import { useCallable } from '@/hooks/useCallable';
import { useToast } from '@/hooks/useToast';

import { mapWithConcurrencyLimit } from './mapWithConcurrencyLimit';

export function useRenewInvites(): (invites: Invite[]) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const renewInvite = useCallable('renewInvite');

  return async (invites) => {
    const results = await mapWithConcurrencyLimit(invites, ({ id }) =>
      renewInvite.call({ inviteId: id }),
    );
    if (results.every(({ status }) => status === 'success')) {
      showToast({ message: t('members.invites.renewed', { count: invites.length }) });
    }
  };
}

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership, Organisation } from '@/domain/teams/types';
import type { Session } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

/** Explains the change when the active membership ends and another organisation replaces it. */
export function useMembershipEndToast(session: Session, memberships: Membership[] | null): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const previousOrganisation = useRef<Organisation | null>(null);

  useEffect(() => {
    if (session.status === 'loading' || memberships === null) return;

    const previous = previousOrganisation.current;
    const current = session.status === 'member' ? session.organisation : null;
    previousOrganisation.current = current;
    if (previous === null || current === null) return;
    if (memberships.some(({ orgId }) => orgId === previous.id)) return;

    const names = { previous: previous.name, current: current.name };
    showToast({ kind: 'info', message: t('navigation.membershipEnded', names) });
  }, [session, memberships, showToast, t]);
}

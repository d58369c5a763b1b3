import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { normaliseName } from '@/domain/names';
import { normaliseEmail } from '@/domain/teams/emails';
import { hasPendingInvites } from '@/domain/teams/invites';
import { getFailureReason } from '@/firebase/backendError';
import { buildOwnMembershipsQuery } from '@/firebase/session';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { useAuthAttempt, type AttemptState } from './useAuthAttempt';

interface SignUpValues {
  displayName: string;
  organisationName: string;
  email: string;
  password: string;
}

function hasUnknownOutcome(state: AttemptState): boolean {
  return state.status === 'timedOut' || (state.status === 'failed' && state.reason === 'offline');
}

interface SignUp {
  state: AttemptState;
  /** True while an attempt is in progress, and after one that created an organisation. */
  isAwaitingMembership: boolean;
  signUp: (values: SignUpValues) => void;
}

/** Creates no organisation if `organisationName` is empty or the address has a pending invite. */
export function useSignUp(): SignUp {
  const { backend } = useServices();
  const { locale } = usePreferences();
  const { state, startAttempt } = useAuthAttempt();
  // A late first attempt and its retry share this ID, so together they create one organisation.
  const [requestId] = useState(randomUUID);
  const [isOrganisationSkipped, setIsOrganisationSkipped] = useState(false);

  async function createAccountAndOrganisation(values: SignUpValues): Promise<void> {
    const email = normaliseEmail(values.email);
    const displayName = normaliseName(values.displayName);
    try {
      await backend.auth.signUp(email, values.password, displayName);
    } catch (error) {
      if (getFailureReason(error) !== 'emailInUse' || !hasUnknownOutcome(state)) throw error;
      // The previous attempt may have created the account.
      const { userId } = await backend.auth.signIn(email, values.password).catch(() => {
        throw error;
      });
      const memberships = await backend.fetchDocuments(buildOwnMembershipsQuery(userId));
      if (memberships.length > 0) return;
    }

    const name = normaliseName(values.organisationName);
    if (name === '' || hasPendingInvites(await backend.callFunction('listPendingInvites', {}))) {
      return setIsOrganisationSkipped(true);
    }
    await backend.callFunction('createOrganisation', { name, displayName, locale, requestId });
  }

  return {
    state,
    isAwaitingMembership:
      state.status !== 'idle' && state.status !== 'failed' && !isOrganisationSkipped,
    signUp: (values) => startAttempt(() => createAccountAndOrganisation(values)),
  };
}

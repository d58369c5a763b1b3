import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { normaliseName } from '@/domain/names';
import { normaliseEmail } from '@/domain/teams/emails';
import { getFailureReason } from '@/firebase/backendError';
import { buildOwnMembershipsQuery } from '@/firebase/session';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { useAuthAttempt, type AttemptState } from './useAuthAttempt';

export interface SignUpValues {
  displayName: string;
  organisationName: string;
  email: string;
  password: string;
}

function isUnanswered(state: AttemptState): boolean {
  return state.status === 'timedOut' || (state.status === 'failed' && state.reason === 'offline');
}

export function useSignUp(): { state: AttemptState; signUp: (values: SignUpValues) => void } {
  const { backend } = useServices();
  const { locale } = usePreferences();
  const { state, startAttempt } = useAuthAttempt();
  // A late first attempt and its retry share this ID, so together they create one organisation.
  const [requestId] = useState(randomUUID);

  async function createAccountAndOrganisation(values: SignUpValues): Promise<void> {
    const email = normaliseEmail(values.email);
    const displayName = normaliseName(values.displayName);
    try {
      await backend.auth.signUp(email, values.password, displayName);
    } catch (error) {
      if (getFailureReason(error) !== 'emailInUse' || !isUnanswered(state)) throw error;
      // The unanswered attempt may have created the account.
      const { userId } = await backend.auth.signIn(email, values.password).catch(() => {
        throw error;
      });
      const memberships = await backend.fetchDocuments(buildOwnMembershipsQuery(userId));
      if (memberships.length > 0) return;
    }
    const name = normaliseName(values.organisationName);
    await backend.callFunction('createOrganisation', { name, displayName, locale, requestId });
  }

  return { state, signUp: (values) => startAttempt(() => createAccountAndOrganisation(values)) };
}

import { useEffect, useEffectEvent, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getFailureReason, type FailureReason } from '@/firebase/backendError';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { subscribeToAppResume } from '@/platform/appResume';
import { logError } from '@/platform/logError';

/** Polling detects a link that was opened on another device, of which Firebase sends no event. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;
const POLL_TIMEOUT_MS = 15 * MINUTE_MS;

export type SendState =
  { status: 'sending' | 'sent' } | { status: 'failed'; reason: FailureReason };

interface EmailVerification {
  sendState: SendState;
  sendEmail: () => Promise<void>;
  /** Resolves with whether the address is verified. Rejects with a `BackendError`. */
  checkVerification: () => Promise<boolean>;
}

/** Sends the verification email on mount, and calls `onVerified` once its link has been opened. */
export function useEmailVerification(onVerified: () => Promise<void>): EmailVerification {
  const { auth } = useServices().backend;
  const { locale } = usePreferences();
  const [sendState, setSendState] = useState<SendState>({ status: 'sending' });

  async function sendEmail(): Promise<void> {
    setSendState({ status: 'sending' });
    try {
      await auth.sendVerificationEmail(locale);
      setSendState({ status: 'sent' });
    } catch (error) {
      setSendState({ status: 'failed', reason: getFailureReason(error) });
    }
  }

  async function checkVerification(): Promise<boolean> {
    const { isEmailVerified } = await auth.reloadAccount();
    if (isEmailVerified) await onVerified();
    return isEmailVerified;
  }

  const sendFirstEmail = useEffectEvent(sendEmail);
  const checkInBackground = useEffectEvent(() =>
    checkVerification().catch((error: unknown) => {
      logError('reloadAccount', error);
      return false;
    }),
  );

  useEffect(() => {
    // The address may already be verified, with only the ID token out of date.
    void checkInBackground().then(async (isVerified) => {
      if (!isVerified) await sendFirstEmail();
    });
    const pollTimer = setInterval(() => void checkInBackground(), POLL_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => clearInterval(pollTimer), POLL_TIMEOUT_MS);
    const unsubscribe = subscribeToAppResume(() => void checkInBackground());
    return () => {
      clearInterval(pollTimer);
      clearTimeout(timeoutTimer);
      unsubscribe();
    };
  }, []);

  return { sendState, sendEmail, checkVerification };
}

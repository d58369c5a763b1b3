import { getAuthUrl } from '@/dev/emulators/environments';

import { ENVIRONMENT } from './settings';

interface AuthEmail {
  email: string;
  requestType: 'PASSWORD_RESET' | 'VERIFY_EMAIL';
  oobLink: string;
}

/** The emails that Firebase Authentication would have sent to `email`, oldest first. */
export async function listAuthEmails(email: string) {
  const response = await fetch(
    `${getAuthUrl(ENVIRONMENT)}/emulator/v1/projects/${ENVIRONMENT.projectId}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as { oobCodes: AuthEmail[] };
  return oobCodes.filter((authEmail) => authEmail.email === email);
}

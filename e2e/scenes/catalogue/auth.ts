import { CODE_CHALLENGE } from '@/test/builders/teams';

import { disconnectNetwork, fillField, pressButton } from '../steps';
import type { Scene, SceneContext } from '../types';

const HOSTED_SIGN_IN_PATH = `/hosted-sign-in?state=0123456789abcdef&codeChallenge=${CODE_CHALLENGE}`;

const SIGN_IN_STEPS = [
  fillField('auth.email', 'nobody@example.com'),
  fillField('auth.password', 'wrong-password'),
  pressButton('auth.signIn'),
];

/** The route handler never responds, so the request stays pending. */
function suspendSignInRequests({ page }: SceneContext) {
  return page.route(/accounts:signInWithPassword/, () => undefined);
}

function fillOwnerEmail(context: SceneContext) {
  return fillField('auth.email', context.farm.owner.email)(context);
}

function cancelAppRedirect({ page }: SceneContext) {
  return page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      if (event.destination.url.startsWith('tonkla:')) event.preventDefault();
    }),
  );
}

export const AUTH_SCENES: Scene[] = [
  {
    name: 'auth-sign-in',
    path: '/sign-in',
    account: 'signedOut',
    expectedText: 'auth.forgotPassword',
    isAudited: true,
  },
  {
    name: 'auth-sign-in-invalid',
    path: '/sign-in',
    account: 'signedOut',
    steps: [pressButton('auth.signIn')],
    expectedText: 'errors.emailRequired',
  },
  {
    name: 'auth-sign-in-refused',
    path: '/sign-in',
    account: 'signedOut',
    steps: SIGN_IN_STEPS,
    expectedText: 'errors.wrongCredentials',
  },
  {
    name: 'auth-sign-in-pending',
    path: '/sign-in',
    account: 'signedOut',
    steps: [suspendSignInRequests, ...SIGN_IN_STEPS],
    expectedText: 'auth.signIn',
  },
  {
    name: 'auth-sign-in-timeout',
    path: '/sign-in',
    account: 'signedOut',
    steps: [suspendSignInRequests, ...SIGN_IN_STEPS],
    expectedText: 'auth.timedOut',
  },
  {
    name: 'auth-sign-in-offline',
    path: '/sign-in',
    account: 'signedOut',
    steps: [disconnectNetwork(), ...SIGN_IN_STEPS],
    expectedText: 'errors.offline',
  },
  {
    name: 'auth-sign-up',
    path: '/sign-up',
    account: 'signedOut',
    expectedText: 'auth.signUpTitle',
  },
  {
    name: 'auth-sign-up-invalid',
    path: '/sign-up',
    account: 'signedOut',
    steps: [pressButton('auth.createAccount')],
    expectedText: 'errors.nameRequired',
    isAudited: true,
  },
  {
    name: 'auth-sign-up-refused',
    path: '/sign-up',
    account: 'signedOut',
    steps: [
      fillField('auth.displayName', 'Malee'),
      fillOwnerEmail,
      fillField('auth.password', 'new-password'),
      pressButton('auth.createAccount'),
    ],
    expectedText: 'errors.emailInUse',
  },
  {
    name: 'auth-sign-up-invited',
    path: '/sign-up?returnTo=/invite',
    account: 'signedOut',
    expectedText: 'invites.intro.signUpMessage',
  },
  {
    name: 'auth-reset-password',
    path: '/reset-password',
    account: 'signedOut',
    expectedText: 'auth.reset.message',
    isAudited: true,
  },
  {
    name: 'auth-reset-password-sent',
    path: '/reset-password',
    account: 'signedOut',
    steps: [fillField('auth.email', 'nobody@example.com'), pressButton('auth.reset.submit')],
    expectedText: 'auth.reset.sentTitle',
  },
  {
    name: 'auth-hosted-sign-in',
    path: HOSTED_SIGN_IN_PATH,
    expectedText: 'hostedSignIn.warning',
    isAudited: true,
  },
  {
    name: 'auth-hosted-sign-in-password',
    path: HOSTED_SIGN_IN_PATH,
    callRefusals: { createSignInCode: 'recentSignInRequired' },
    steps: [pressButton('hostedSignIn.confirm')],
    expectedText: 'auth.password',
  },
  {
    name: 'auth-hosted-sign-in-done',
    path: HOSTED_SIGN_IN_PATH,
    callResults: { createSignInCode: { code: 'issued-code' }, unregisterPushToken: null },
    steps: [cancelAppRedirect, pressButton('hostedSignIn.confirm')],
    expectedText: 'hostedSignIn.done.title',
  },
  {
    name: 'auth-hosted-sign-in-invalid',
    path: '/hosted-sign-in',
    account: 'signedOut',
    expectedText: 'hostedSignIn.invalidLink.title',
  },
];

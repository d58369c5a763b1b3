import { CODE_CHALLENGE } from '@/test/builders/teams';

import { fillField, pressButton } from '../steps';
import type { Scene } from '../types';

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
    steps: [
      fillField('auth.email', 'nobody@example.com'),
      fillField('auth.password', 'wrong-password'),
      pressButton('auth.signIn'),
    ],
    expectedText: 'errors.wrongCredentials',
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
    path: `/hosted-sign-in?state=0123456789abcdef&codeChallenge=${CODE_CHALLENGE}`,
    expectedText: 'hostedSignIn.warning',
    isAudited: true,
  },
  {
    name: 'auth-hosted-sign-in-invalid',
    path: '/hosted-sign-in',
    account: 'signedOut',
    expectedText: 'hostedSignIn.invalidLink.title',
  },
];

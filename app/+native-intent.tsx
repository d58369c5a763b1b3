export { redirectSystemPath } from '@/features/hostedSignIn/redirectSystemPath';

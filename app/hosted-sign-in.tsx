export { HostedSignInScreen as default } from '@/features/hostedSignIn/HostedSignInScreen';

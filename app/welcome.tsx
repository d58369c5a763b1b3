export { WelcomeScreen as default } from '@/features/invites/WelcomeScreen';

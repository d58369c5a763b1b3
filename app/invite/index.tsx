export { PendingInvitesScreen as default } from '@/features/invites/PendingInvitesScreen';

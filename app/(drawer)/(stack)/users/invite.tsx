export { InvitePeopleScreen as default } from '@/features/members/invitePeople/InvitePeopleScreen';

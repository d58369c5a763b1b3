export { UsersScreen as default } from '@/features/members/UsersScreen';

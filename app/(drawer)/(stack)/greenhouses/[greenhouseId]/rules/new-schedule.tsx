export { NewScheduleScreen as default } from '@/features/rules/NewScheduleScreen';

export { EditGreenhouseScreen as default } from '@/features/greenhouses/EditGreenhouseScreen';

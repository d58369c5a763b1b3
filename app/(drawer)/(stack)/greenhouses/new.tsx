export { AddGreenhouseScreen as default } from '@/features/greenhouses/AddGreenhouseScreen';

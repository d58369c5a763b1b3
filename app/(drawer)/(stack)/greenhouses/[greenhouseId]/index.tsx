export { GreenhouseScreen as default } from '@/features/greenhouses/GreenhouseScreen';

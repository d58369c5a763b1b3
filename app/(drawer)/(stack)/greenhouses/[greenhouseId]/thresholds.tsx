export { ThresholdsScreen as default } from '@/features/thresholds/ThresholdsScreen';

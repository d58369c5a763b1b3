export { UsageLogScreen as default } from '@/features/usageLog/UsageLogScreen';

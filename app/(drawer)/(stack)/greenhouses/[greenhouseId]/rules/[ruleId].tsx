export { EditRuleScreen as default } from '@/features/rules/EditRuleScreen';

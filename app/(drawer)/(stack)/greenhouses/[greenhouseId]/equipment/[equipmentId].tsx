export { EditEquipmentScreen as default } from '@/features/equipment/EditEquipmentScreen';

export { AddEquipmentScreen as default } from '@/features/equipment/AddEquipmentScreen';

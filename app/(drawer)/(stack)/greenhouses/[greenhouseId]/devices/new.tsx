export { AddDeviceScreen as default } from '@/features/devices/AddDeviceScreen';

export { DrawerLayout as default } from '@/features/shell/drawer/DrawerLayout';

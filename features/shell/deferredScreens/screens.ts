import { AlertsScreen } from '@/features/alerts/AlertsScreen';
import { CompareScreen } from '@/features/compare/CompareScreen';
import { AddDeviceScreen } from '@/features/devices/AddDeviceScreen';
import { DeviceScreen } from '@/features/devices/DeviceScreen';
import { AddEquipmentScreen } from '@/features/equipment/AddEquipmentScreen';
import { EditEquipmentScreen } from '@/features/equipment/EditEquipmentScreen';
import { ExportScreen } from '@/features/export/ExportScreen';
import { AddGreenhouseScreen } from '@/features/greenhouses/AddGreenhouseScreen';
import { EditGreenhouseScreen } from '@/features/greenhouses/EditGreenhouseScreen';
import { GreenhouseScreen } from '@/features/greenhouses/GreenhouseScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { InvitePeopleScreen } from '@/features/members/invitePeople/InvitePeopleScreen';
import { UsersScreen } from '@/features/members/UsersScreen';
import { EditRuleScreen } from '@/features/rules/EditRuleScreen';
import { NewRuleScreen } from '@/features/rules/NewRuleScreen';
import { NewScheduleScreen } from '@/features/rules/NewScheduleScreen';
import { RulesScreen } from '@/features/rules/RulesScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { ThresholdsScreen } from '@/features/thresholds/ThresholdsScreen';
import { UsageLogScreen } from '@/features/usageLog/UsageLogScreen';

/**
 * The members' screens that the website downloads after the Dashboard shows. They are one chunk,
 * because Expo moves code that several chunks share back into the first download.
 */
export const DEFERRED_SCREENS = {
  AddDeviceScreen,
  AddEquipmentScreen,
  AddGreenhouseScreen,
  AlertsScreen,
  CompareScreen,
  DeviceScreen,
  EditEquipmentScreen,
  EditGreenhouseScreen,
  EditRuleScreen,
  ExportScreen,
  GreenhouseScreen,
  HistoryScreen,
  InvitePeopleScreen,
  NewRuleScreen,
  NewScheduleScreen,
  RulesScreen,
  SettingsScreen,
  ThresholdsScreen,
  UsageLogScreen,
  UsersScreen,
};

export type DeferredScreenName = keyof typeof DEFERRED_SCREENS;

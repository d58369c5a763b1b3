import { createEquipment } from './equipment/createEquipment';
import { removeEquipment } from './equipment/removeEquipment';
import { setEquipmentMode } from './equipment/setEquipmentMode';
import { switchEquipment } from './equipment/switchEquipment';
import { updateEquipment } from './equipment/updateEquipment';
import { requestFastPolling } from './requestFastPolling';
import { deleteRule } from './rules/deleteRule';
import { saveRule } from './rules/saveRule';
import { saveSchedule } from './rules/saveSchedule';
import { setRuleEnabled } from './rules/setRuleEnabled';

export const controlCallables = {
  createEquipment,
  updateEquipment,
  removeEquipment,
  switchEquipment,
  setEquipmentMode,
  requestFastPolling,
  saveRule,
  saveSchedule,
  setRuleEnabled,
  deleteRule,
};

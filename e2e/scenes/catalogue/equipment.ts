import { deleteDocument, pressButton, pressControl, scrollToHeading } from '../steps';
import type { Scene } from '../types';

export const EQUIPMENT_SCENES: Scene[] = [
  {
    name: 'equipment',
    path: '/greenhouses/[greenhouseId]',
    steps: [scrollToHeading('equipment.title')],
    expectedText: 'equipment.modes.auto',
  },
  {
    name: 'equipment-extreme',
    path: '/greenhouses/[greenhouseId]',
    farm: 'extreme',
    steps: [scrollToHeading('equipment.title')],
    expectedText: 'equipment.progress.failed.off',
    isAudited: true,
  },
  {
    name: 'equipment-switch-refused',
    path: '/greenhouses/[greenhouseId]',
    callRefusals: { switchEquipment: 'rateLimited' },
    steps: [pressButton('equipment.timedRun.startNamed')],
    expectedText: 'errors.rateLimited',
  },
  {
    name: 'equipment-timed-run-dialog',
    path: '/greenhouses/[greenhouseId]',
    steps: [pressButton('equipment.timedRun.open')],
    expectedText: 'equipment.timedRun.duration',
  },
  {
    name: 'equipment-auto-warning-dialog',
    path: '/greenhouses/[greenhouseId]',
    farm: 'extreme',
    steps: [pressControl('radio', 'equipment.modes.auto', 1)],
    expectedText: 'equipment.autoWarning.title',
  },
  {
    name: 'equipment-add',
    path: '/greenhouses/[greenhouseId]/equipment/new',
    expectedText: 'equipment.form.channelHint',
    isAudited: true,
  },
  {
    name: 'equipment-add-no-device',
    path: '/greenhouses/[greenhouseId]/equipment/new',
    farm: 'noDevices',
    expectedText: 'equipment.noDevice.title',
  },
  {
    name: 'equipment-edit',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    farm: 'extreme',
    expectedText: 'equipment.form.save',
    isAudited: true,
  },
  {
    name: 'equipment-remove-dialog',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    steps: [pressButton('equipment.removal.action')],
    expectedText: 'equipment.removal.message',
  },
  {
    name: 'equipment-deleted',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    farm: 'noRules',
    changesFarm: true,
    steps: [deleteDocument('equipment', 'equipmentId')],
    expectedText: 'equipment.missing.title',
  },
];

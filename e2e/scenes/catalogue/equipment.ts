import type { Equipment, EquipmentKind } from '@/domain/control/equipment/types';
import { buildCommand } from '@/test/builders/control';
import { NOW } from '@/test/builders/organisation';

import { adminServices } from '../../support/adminServices';
import {
  deleteDocument,
  disconnectNetwork,
  pressButton,
  pressControl,
  scrollToHeading,
  waitForText,
} from '../steps';
import type { Scene, Step } from '../types';

function updateEquipment(kind: EquipmentKind, fields: Partial<Equipment>): Step {
  return ({ farm }) =>
    adminServices.firestore.doc(`equipment/${farm.ids.greenhouseId}-${kind}`).update(fields);
}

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
    steps: [waitForText('equipment.rulesPaused'), scrollToHeading('equipment.title')],
    expectedText: 'equipment.progress.failed.off',
    isAudited: true,
  },
  {
    name: 'equipment-warnings',
    path: '/greenhouses/[greenhouseId]',
    changesFarm: true,
    steps: [
      updateEquipment('fan', {
        mode: 'manual',
        state: 'off',
        latestCommand: buildCommand({ status: 'expired' }),
        unconfirmedActions: ['on'],
      }),
      updateEquipment('pump', { mode: 'manual', state: 'on', stateCause: null }),
      updateEquipment('led', { state: 'on', runEndsAt: NOW }),
      scrollToHeading('equipment.title'),
    ],
    expectedText: 'equipment.timedRun.ended',
  },
  {
    name: 'equipment-viewer',
    path: '/greenhouses/[greenhouseId]',
    account: 'viewer',
    steps: [scrollToHeading('equipment.title')],
    expectedText: 'equipment.stateSince.on',
  },
  {
    name: 'equipment-offline',
    path: '/greenhouses/[greenhouseId]',
    steps: [disconnectNetwork(), scrollToHeading('equipment.title')],
    expectedText: 'errors.offline',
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
    steps: [waitForText('equipment.rulesPaused'), pressControl('radio', 'equipment.modes.auto', 1)],
    expectedText: 'equipment.autoWarning.title',
  },
  {
    name: 'equipment-add',
    path: '/greenhouses/[greenhouseId]/equipment/new',
    expectedText: 'equipment.form.channelHint',
    isAudited: true,
  },
  {
    name: 'equipment-add-invalid',
    path: '/greenhouses/[greenhouseId]/equipment/new',
    steps: [pressButton('equipment.form.save')],
    expectedText: 'errors.nameRequired',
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
    name: 'equipment-edit-running',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    steps: [pressControl('radio', 'common.equipmentKinds.pump')],
    expectedText: 'equipment.form.mustStop',
  },
  {
    name: 'equipment-remove-dialog',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    steps: [pressButton('equipment.removal.action')],
    expectedText: 'equipment.removal.message',
  },
  {
    name: 'equipment-remove-stopping-dialog',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    steps: [pressButton('equipment.removal.action'), pressButton('common.remove')],
    expectedText: 'equipment.removal.stopping',
  },
  {
    name: 'equipment-remove-unconfirmed-dialog',
    path: '/greenhouses/[greenhouseId]/equipment/[equipmentId]',
    callRefusals: { switchEquipment: 'rateLimited' },
    steps: [pressButton('equipment.removal.action'), pressButton('common.remove')],
    expectedText: 'equipment.removal.removeAnyway',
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

import {
  deleteDocument,
  disconnectNetwork,
  fillField,
  pressButton,
  pressControl,
  pressControlContaining,
} from '../steps';
import type { Scene } from '../types';

export const RULE_SCENES: Scene[] = [
  {
    name: 'rules',
    path: '/greenhouses/[greenhouseId]/rules',
    expectedText: 'rules.sensor.section',
    isAudited: true,
  },
  {
    name: 'rules-extreme',
    path: '/greenhouses/[greenhouseId]/rules',
    farm: 'extreme',
    expectedText: 'rules.status.manualMode',
  },
  {
    name: 'rules-loading',
    path: '/greenhouses/[greenhouseId]/rules',
    pendingCollection: 'rules',
    expectedText: 'rules.title',
  },
  {
    name: 'rules-error',
    path: '/greenhouses/[greenhouseId]/rules',
    failingCollection: 'rules',
    expectedText: 'common.loadFailed',
  },
  {
    name: 'rules-empty',
    path: '/greenhouses/[greenhouseId]/rules',
    farm: 'noRules',
    expectedText: 'rules.empty.title',
  },
  {
    name: 'rules-no-equipment',
    path: '/greenhouses/[greenhouseId]/rules',
    farm: 'noEquipment',
    expectedText: 'rules.noEquipment.title',
  },
  {
    name: 'rules-pump-warning-dialog',
    path: '/greenhouses/[hydroponicGreenhouseId]/rules',
    steps: [pressControlContaining('switch', 'rules.summary.cycle')],
    expectedText: 'rules.pumpWarning.title',
  },
  {
    name: 'rules-new',
    path: '/greenhouses/[greenhouseId]/rules/new',
    steps: [
      pressControlContaining('switch', 'rules.editor.hasDuration'),
      pressControlContaining('switch', 'rules.editor.hasActiveHours'),
    ],
    expectedText: 'rules.preview.runs_other',
    isAudited: true,
  },
  {
    name: 'rules-edit',
    path: '/greenhouses/[greenhouseId]/rules/[ruleId]',
    expectedText: 'rules.preview.runs_other',
    isAudited: true,
  },
  {
    name: 'rules-edit-extreme',
    path: '/greenhouses/[greenhouseId]/rules/[ruleId]',
    farm: 'extreme',
    steps: [pressControl('radio', 'rules.editor.actions.off')],
    expectedText: 'rules.preview.runs_other',
  },
  {
    name: 'rules-edit-invalid',
    path: '/greenhouses/[greenhouseId]/rules/[ruleId]',
    steps: [fillField('rules.editor.value', '999'), pressButton('rules.sensor.save')],
    expectedText: 'errors.numberOutOfRange',
  },
  {
    name: 'rules-edit-offline',
    path: '/greenhouses/[greenhouseId]/rules/[ruleId]',
    steps: [disconnectNetwork()],
    expectedText: 'errors.offline',
  },
  {
    name: 'rules-delete-dialog',
    path: '/greenhouses/[greenhouseId]/rules/[ruleId]',
    steps: [pressButton('rules.sensor.delete')],
    expectedText: 'rules.sensor.deleteTitle',
  },
  {
    name: 'rules-deleted',
    path: '/greenhouses/[greenhouseId]/rules/[ruleId]',
    changesFarm: true,
    steps: [deleteDocument('rules', 'ruleId')],
    expectedText: 'rules.missing.title',
  },
  {
    name: 'rules-new-schedule',
    path: '/greenhouses/[greenhouseId]/rules/new-schedule',
    expectedText: 'rules.editor.hasCycle',
    isAudited: true,
  },
  {
    name: 'rules-edit-cycle',
    path: '/greenhouses/[hydroponicGreenhouseId]/rules/[cycleScheduleId]',
    expectedText: 'rules.editor.offDuration',
  },
];

import { useState, type ReactNode } from 'react';

import type { Equipment } from '@/domain/control/equipment/types';
import { listPumpsStoppedBySave } from '@/domain/control/rules/pumpWarnings';
import type { Rule, RuleSettings } from '@/domain/control/rules/types';
import {
  createControlSnapshot,
  type GreenhouseControls,
} from '@/features/equipment/greenhouseControls';
import { useCallable, type CallResult } from '@/hooks/useCallable';
import { useNow } from '@/hooks/useNow';

import { PumpWarningDialog } from '../PumpWarningDialog';

/** `savedInManualMode` means that the requested change to auto mode failed after the save. */
type SaveOutcome = 'saved' | 'savedInManualMode';

export interface RuleSaver {
  /** Saves at once, or asks first if that would stop a running pump. */
  submitRule: (draft: RuleSettings) => Promise<void>;
  isSaving: boolean;
  outcome: SaveOutcome | null;
  /** The equipment that the user chose to set to auto mode with the save. */
  autoEquipmentId: string | null;
  setAutoEquipmentId: (equipmentId: string | null) => void;
  pumpWarningDialog: ReactNode;
}

/** `rule` is null for a new rule. */
export function useSaveRule(controls: GreenhouseControls, rule: Rule | null): RuleSaver {
  const snapshot = createControlSnapshot(controls, useNow());
  const saveRule = useCallable('saveRule');
  const saveSchedule = useCallable('saveSchedule');
  const setEquipmentMode = useCallable('setEquipmentMode', { showsErrorToast: false });
  const [autoEquipmentId, setAutoEquipmentId] = useState<string | null>(null);
  const [warning, setWarning] = useState<{ settings: RuleSettings; pumps: Equipment[] } | null>(
    null,
  );
  const [outcome, setOutcome] = useState<SaveOutcome | null>(null);

  function sendSettings(settings: RuleSettings): Promise<CallResult<unknown>> {
    const target = { greenhouseId: controls.greenhouse.id, ...(rule && { ruleId: rule.id }) };
    if (settings.kind === 'sensor') {
      const { kind, ...fields } = settings;
      return saveRule.call({ ...target, ...fields });
    }
    const { kind, ...fields } = settings;
    return saveSchedule.call({ ...target, ...fields });
  }

  async function saveSettings(settings: RuleSettings): Promise<void> {
    const { equipmentId } = settings;
    if ((await sendSettings(settings)).status !== 'success') return;
    if (equipmentId !== autoEquipmentId) return setOutcome('saved');

    // The mode changes last: without the saved rule, auto mode could stop a pump that it holds on.
    const { status } = await setEquipmentMode.call({ equipmentId, mode: 'auto' });
    setOutcome(status === 'success' ? 'saved' : 'savedInManualMode');
  }

  async function submitRule(draft: RuleSettings): Promise<void> {
    const settings = { ...draft, enabled: rule?.enabled ?? true };
    const setsAutoMode = settings.equipmentId === autoEquipmentId;
    const equipmentAfterSave = controls.equipmentList.map((equipment): Equipment =>
      setsAutoMode && equipment.id === autoEquipmentId ? { ...equipment, mode: 'auto' } : equipment,
    );
    const pumps = listPumpsStoppedBySave(equipmentAfterSave, snapshot, rule?.id ?? null, settings);
    if (pumps.length > 0) setWarning({ settings, pumps });
    else await saveSettings(settings);
  }

  return {
    submitRule,
    isSaving: saveRule.isPending || saveSchedule.isPending || setEquipmentMode.isPending,
    outcome,
    autoEquipmentId,
    setAutoEquipmentId,
    pumpWarningDialog: warning && (
      <PumpWarningDialog
        pumps={warning.pumps}
        change="save"
        onConfirm={() => void saveSettings(warning.settings)}
        onClose={() => setWarning(null)}
      />
    ),
  };
}

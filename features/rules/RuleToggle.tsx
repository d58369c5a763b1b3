import { useState, type ReactElement } from 'react';

import { Toggle } from '@/components/Toggle';
import type { Equipment } from '@/domain/control/equipment/types';
import type { ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import { listPumpsStoppedBySave } from '@/domain/control/rules/pumpWarnings';
import { getRuleSettings } from '@/domain/control/rules/ruleSettings';
import type { Rule } from '@/domain/control/rules/types';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';

import { PumpWarningDialog } from './PumpWarningDialog';

interface RuleToggleProps {
  label: string;
  rule: Rule;
  equipment: Equipment;
  snapshot: ControlSnapshot;
}

export function RuleToggle({ label, rule, equipment, snapshot }: RuleToggleProps): ReactElement {
  const isOnline = useIsOnline();
  const setRuleEnabled = useCallable('setRuleEnabled');
  const [unconfirmedValue, setUnconfirmedValue] = useState<boolean | null>(null);
  const { value, isPending, saveValue } = useOptimisticValue(rule.enabled, (enabled) =>
    setRuleEnabled.call({ ruleId: rule.id, enabled }),
  );

  function changeEnabled(enabled: boolean): void {
    const settings = { ...getRuleSettings(rule), enabled };
    const stopsPump = listPumpsStoppedBySave([equipment], snapshot, rule.id, settings).length > 0;
    if (stopsPump) setUnconfirmedValue(enabled);
    else void saveValue(enabled);
  }

  return (
    <>
      <Toggle
        label={label}
        value={value}
        pending={isPending}
        disabled={!isOnline}
        onChange={changeEnabled}
      />
      {unconfirmedValue !== null && (
        <PumpWarningDialog
          pumps={[equipment]}
          change={unconfirmedValue ? 'enable' : 'disable'}
          onConfirm={() => void saveValue(unconfirmedValue)}
          onClose={() => setUnconfirmedValue(null)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownPill } from '@/components/DropdownPill';
import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { LOG_TARGET_TYPES, type LogEntry } from '@/domain/usageLog/types';
import { MANUAL_SWITCH_TYPE, type LogFilters } from '@/firebase/usageLog';

import { TARGET_TYPE_ICONS } from './LogEntryBadge';
import { useActorOptions } from './useActorOptions';
import { setLogFilters } from './useLogFilters';

interface LogFilterRowProps {
  filters: LogFilters;
  entries: LogEntry[];
}

export function LogFilterRow({
  filters: { actor, type },
  entries,
}: LogFilterRowProps): ReactElement {
  const { t } = useTranslation();
  const actorOptions = useActorOptions(entries, actor);
  const showsManualSwitches = type === MANUAL_SWITCH_TYPE;
  const targetType = showsManualSwitches ? null : type;

  return (
    <PillRow>
      <DropdownPill
        label={t('usageLog.filters.actor')}
        options={actorOptions}
        value={actor}
        highlighted={actor !== null}
        onChange={(value) => setLogFilters({ actor: value, type })}
      />
      <DropdownPill
        label={t('usageLog.filters.type')}
        options={[
          { value: null, label: t('usageLog.filters.allTypes') },
          ...LOG_TARGET_TYPES.map((value) => ({
            value,
            label: t(`usageLog.types.${value}`),
            icon: TARGET_TYPE_ICONS[value],
          })),
        ]}
        value={targetType}
        highlighted={targetType !== null}
        onChange={(value) => setLogFilters({ actor, type: value })}
      />
      <Pill
        role="checkbox"
        aria-checked={showsManualSwitches}
        label={t('usageLog.filters.manualSwitch')}
        selected={showsManualSwitches}
        onPress={() =>
          setLogFilters({ actor, type: showsManualSwitches ? null : MANUAL_SWITCH_TYPE })
        }
      />
    </PillRow>
  );
}

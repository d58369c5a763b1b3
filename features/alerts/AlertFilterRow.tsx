import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownPill } from '@/components/DropdownPill';
import { buildNameOptions } from '@/components/options';
import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { ALERT_KINDS } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import type { AlertFilterState } from './useAlertFilters';

interface AlertFilterRowProps extends AlertFilterState {
  greenhouses: Greenhouse[];
  unresolvedCount: number;
}

export function AlertFilterRow({
  filters: { status, greenhouseId, kind },
  updateFilters,
  greenhouses,
  unresolvedCount: count,
}: AlertFilterRowProps): ReactElement {
  const { t } = useTranslation();
  const statusOptions = [
    {
      value: null,
      label: t(`alerts.filters.${count > 0 ? 'activeWithCount' : 'active'}`, { count }),
    },
    { value: 'resolved', label: t('alerts.filters.resolved') },
  ] as const;

  return (
    <PillRow>
      {statusOptions.map(({ value, label }) => (
        <Pill
          key={String(value)}
          role="radio"
          aria-checked={value === status}
          label={label}
          selected={value === status}
          onPress={() => updateFilters({ status: value })}
        />
      ))}
      {greenhouses.length > 1 && (
        <DropdownPill
          label={t('greenhouses.title')}
          options={[
            { value: null, label: t('alerts.filters.allGreenhouses') },
            ...buildNameOptions(greenhouses),
          ]}
          value={greenhouseId}
          highlighted={greenhouseId !== null}
          onChange={(value) => updateFilters({ greenhouseId: value })}
        />
      )}
      <DropdownPill
        label={t('alerts.filters.kind')}
        options={[
          { value: null, label: t('alerts.filters.allKinds') },
          ...ALERT_KINDS.map((value) => ({ value, label: t(`alerts.kinds.${value}`) })),
        ]}
        value={kind}
        highlighted={kind !== null}
        onChange={(value) => updateFilters({ kind: value })}
      />
    </PillRow>
  );
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { summariseRuns } from '@/domain/control/equipment/equipmentRuns';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { TimeRange } from '@/domain/time';
import { buildEquipmentRunsQuery } from '@/firebase/history';
import { getQueryData } from '@/hooks/queries/queryState';
import { useEquipment } from '@/hooks/useGreenhouseData';
import { useLiveQuery, useRefreshQueries } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';

import { RunBar } from './RunBar';

interface EquipmentRunsProps {
  greenhouse: Greenhouse;
  range: TimeRange;
  /** False while there is no chart or chart skeleton to align with. The query stays subscribed. */
  visible: boolean;
}

export const EquipmentRuns = memo(function EquipmentRuns({
  greenhouse,
  range,
  visible,
}: EquipmentRunsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const refreshQueries = useRefreshQueries();
  const equipmentList = getQueryData(useEquipment(greenhouse.id)) ?? [];
  const runs = useLiveQuery(
    equipmentList.length > 0 ? [buildEquipmentRunsQuery(greenhouse, range)] : [],
  );

  if (!visible) return null;
  if (runs.status === 'error') {
    const action = { label: t('common.retry'), onPress: refreshQueries };
    return <Notice kind="warning" message={t('history.runs.loadFailed')} action={action} />;
  }
  if (runs.status === 'loading') {
    return equipmentList.map(({ id }) => <Skeleton key={id} height={30} />);
  }
  return equipmentList.map((equipment) => (
    <RunBar
      key={equipment.id}
      equipment={equipment}
      periods={summariseRuns(equipment, runs.data, range, now).periods}
      range={range}
    />
  ));
});

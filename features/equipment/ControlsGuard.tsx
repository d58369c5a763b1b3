import type { ReactElement, ReactNode } from 'react';

import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { RADIUS } from '@/constants/theme';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Permission } from '@/domain/permissions';
import { RulesSkeleton } from '@/features/rules/RulesSkeleton';
import { buildRuleQuery } from '@/firebase/rules';
import { combineQueryStates } from '@/hooks/queries/queryState';
import { useDevices, useEquipment } from '@/hooks/useGreenhouseData';
import { useLiveQuery } from '@/hooks/useLiveQuery';

import type { GreenhouseControls } from './greenhouseControls';

const SKELETONS = {
  list: <RulesSkeleton />,
  form: (
    <SkeletonGroup>
      <Skeleton height={140} radius={RADIUS.card} />
      <Skeleton height={260} radius={RADIUS.card} />
      <Skeleton height={48} radius={RADIUS.control} />
    </SkeletonGroup>
  ),
};

interface ControlsContentProps {
  title: string;
  layout: keyof typeof SKELETONS;
  children: (controls: GreenhouseControls) => ReactNode;
}

function ControlsContent({
  greenhouse,
  title,
  layout,
  children,
}: ControlsContentProps & { greenhouse: Greenhouse }): ReactNode {
  const state = combineQueryStates({
    equipmentList: useEquipment(greenhouse.id),
    devices: useDevices(greenhouse.id),
    rules: useLiveQuery(buildRuleQuery(greenhouse)),
  });
  if (state.status === 'ready') return children({ ...state.data, greenhouse });

  return (
    <PushedScreen title={title} subtitle={greenhouse.name}>
      <ScreenScrollView width={layout}>
        <QueryFallback state={state} skeleton={SKELETONS[layout]} />
      </ScreenScrollView>
    </PushedScreen>
  );
}

/** A GreenhouseGuard that also waits for the greenhouse's equipment, devices and rules. */
export function ControlsGuard({
  permission,
  ...contentProps
}: ControlsContentProps & { permission: Permission }): ReactElement {
  const { title, layout } = contentProps;
  return (
    <GreenhouseGuard
      permission={permission}
      title={title}
      skeleton={SKELETONS[layout]}
      width={layout}
    >
      {(greenhouse) => <ControlsContent greenhouse={greenhouse} {...contentProps} />}
    </GreenhouseGuard>
  );
}

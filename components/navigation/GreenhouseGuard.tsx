import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/components/SkeletonList';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Permission } from '@/domain/permissions';
import { useMembership } from '@/hooks/useSession';

import { PermissionGuard } from './PermissionGuard';
import { PushedScreen } from './PushedScreen';
import { QueryFallback } from './QueryFallback';
import { ScreenScrollView, type BodyProps } from './ScreenBody';
import { UnavailableScreen } from './UnavailableScreen';
import { useRouteGreenhouse } from './useRouteGreenhouse';

interface GreenhouseContentProps {
  /** The header's title while `children` is not shown. */
  title: string;
  skeleton?: ReactNode;
  /** The width of the body that `children` renders. Defaults to `form`. */
  width?: BodyProps['width'];
  children: (greenhouse: Greenhouse) => ReactNode;
}

function GreenhouseContent({
  greenhouseId,
  title,
  skeleton = <SkeletonList />,
  width = 'form',
  children,
}: GreenhouseContentProps & { greenhouseId: string }): ReactNode {
  const { t } = useTranslation();
  const state = useRouteGreenhouse(greenhouseId);

  if (state.status === 'ready') return children(state.data);
  if (state.status === 'notFound' || state.status === 'removed') {
    return (
      <UnavailableScreen
        screenTitle={title}
        icon="leaf-outline"
        title={t(`navigation.missingGreenhouse.${state.status}`)}
        message={t('navigation.missingGreenhouse.message')}
      />
    );
  }
  return (
    <PushedScreen title={title}>
      <ScreenScrollView width={width}>
        <QueryFallback state={state} skeleton={skeleton} />
      </ScreenScrollView>
    </PushedScreen>
  );
}

/**
 * Renders `children` for the route's `greenhouseId`, or a whole screen for each other state: no
 * access, loading, error, not found and removed while open.
 */
export function GreenhouseGuard({
  permission = 'viewGreenhouse',
  ...contentProps
}: GreenhouseContentProps & { permission?: Permission }): ReactElement {
  const { greenhouseId } = useLocalSearchParams<{ greenhouseId: string }>();
  const { orgId } = useMembership();
  return (
    <PermissionGuard permission={permission} title={contentProps.title}>
      <GreenhouseContent
        key={`${orgId}/${greenhouseId}`}
        greenhouseId={greenhouseId}
        {...contentProps}
      />
    </PermissionGuard>
  );
}

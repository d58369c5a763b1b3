import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useSwitchOrganisation } from '@/hooks/useSession';

/**
 * Switches to the organisation in the route parameter `orgId`. The drawer requests a switch as a
 * navigation, so that a form with unsaved changes can block it like any other.
 */
export function useOrganisationParam(): void {
  const { orgId } = useGlobalSearchParams();
  const switchOrganisation = useSwitchOrganisation();

  useEffect(() => {
    if (typeof orgId !== 'string') return;
    switchOrganisation(orgId);
    router.setParams({ orgId: undefined });
  }, [orgId, switchOrganisation]);
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPermission, type Permission } from '@/domain/permissions';
import { useMembership } from '@/hooks/useSession';

import { UnavailableScreen } from './UnavailableScreen';

interface PermissionGuardProps {
  permission: Permission;
  /** The header's title in the no-access state. */
  title: string;
  children: ReactNode;
}

/** Without the permission, `children` is not mounted and so starts no query. */
export function PermissionGuard({ permission, title, children }: PermissionGuardProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useMembership();
  if (hasPermission(role, permission)) return children;
  return (
    <UnavailableScreen
      screenTitle={title}
      icon="lock-closed-outline"
      title={t('navigation.noAccess.title')}
      message={t('navigation.noAccess.message', { role: t(`common.roles.${role}`) })}
    />
  );
}

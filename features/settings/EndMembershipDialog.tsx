import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { Dialog, type DialogProps } from '@/components/Dialog';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import type { Organisation } from '@/domain/teams/types';

import { DeleteOrganisationDialog } from './DeleteOrganisationDialog';
import { LastOwnerOptions } from './LastOwnerOptions';
import { useSoleOwnedOrganisations } from './useSoleOwnedOrganisations';

interface EndMembershipDialogProps extends Pick<
  DialogProps,
  'title' | 'error' | 'onDismiss' | 'children'
> {
  /** The organisations in which `onConfirm` ends the user's membership. */
  organisations: Organisation[];
  confirmLabel: string;
  isPending: boolean;
  onConfirm: () => Promise<void>;
}

/** A confirmation that a last Owner reaches only after transferring or deleting the organisation. */
export function EndMembershipDialog({
  organisations,
  confirmLabel,
  isPending,
  onConfirm,
  onDismiss,
  children,
  ...dialogProps
}: EndMembershipDialogProps): ReactElement {
  const { t } = useTranslation();
  const soleOwnedOrganisations = useSoleOwnedOrganisations(organisations);
  const canConfirm = isPending || soleOwnedOrganisations?.length === 0;
  const [orgIdToDelete, setOrgIdToDelete] = useState<string | null>(null);
  const organisationToDelete = soleOwnedOrganisations?.find(({ id }) => id === orgIdToDelete);

  const cancelAction: ButtonProps = {
    label: t('common.cancel'),
    variant: canConfirm ? 'outline' : 'text',
    disabled: isPending,
    onPress: onDismiss,
  };
  const confirmAction: ButtonProps = {
    label: confirmLabel,
    variant: 'destructive',
    loading: isPending,
    onPress: onConfirm,
  };

  function renderContent(): ReactNode {
    if (canConfirm) return children;
    if (soleOwnedOrganisations === null) {
      return (
        <SkeletonGroup>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </SkeletonGroup>
      );
    }
    return soleOwnedOrganisations.map((organisation) => (
      <LastOwnerOptions
        key={organisation.id}
        organisation={organisation}
        onNavigate={onDismiss}
        onDelete={() => setOrgIdToDelete(organisation.id)}
      />
    ));
  }

  return (
    <Dialog
      {...dialogProps}
      visible
      replacement={
        organisationToDelete && (
          <DeleteOrganisationDialog
            organisation={organisationToDelete}
            onDismiss={() => setOrgIdToDelete(null)}
          />
        )
      }
      actions={canConfirm ? [cancelAction, confirmAction] : [cancelAction]}
      onDismiss={() => !isPending && onDismiss()}
    >
      {renderContent()}
    </Dialog>
  );
}

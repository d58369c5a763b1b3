import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import type { Organisation } from '@/domain/teams/types';
import { RemovalDialog } from '@/features/equipment/RemovalDialog';
import { buildEquipmentQueries } from '@/firebase/equipment';
import { getQueryData } from '@/hooks/queries/queryState';
import { useCallable } from '@/hooks/useCallable';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToast } from '@/hooks/useToast';

interface DeleteOrganisationDialogProps {
  /** Any organisation in which the user is an Owner; it need not be the active one. */
  organisation: Organisation;
  onDismiss: () => void;
}

export function DeleteOrganisationDialog({
  organisation: { id: orgId, name },
  onDismiss,
}: DeleteOrganisationDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { call, errorMessage } = useCallable('deleteOrganisation', { showsErrorToast: false });
  const equipment = useLiveQuery(
    buildEquipmentQueries({ orgId, role: 'owner', greenhouseIds: [] }),
  );
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const loadError = equipment.status === 'error' ? t(`errors.${equipment.reason}`) : undefined;

  async function deleteOrganisation(): Promise<void> {
    const result = await call({ orgId });
    if (result.status !== 'success') return;
    onDismiss();
    showToast({ message: t('settings.deleteOrganisation.done', { organisation: name }) });
  }

  return (
    <RemovalDialog
      visible
      title={t('settings.deleteOrganisation.title', { organisation: name })}
      message={t('settings.deleteOrganisation.message')}
      confirmLabel={t('common.delete')}
      confirmDisabled={!isAcknowledged || equipment.status !== 'ready'}
      equipmentList={getQueryData(equipment) ?? []}
      error={errorMessage ?? loadError}
      onRemove={deleteOrganisation}
      onDismiss={onDismiss}
    >
      <ChoiceRow
        role="checkbox"
        label={t('settings.deleteOrganisation.acknowledgement')}
        checked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </RemovalDialog>
  );
}

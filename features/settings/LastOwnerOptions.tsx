import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Organisation } from '@/domain/teams/types';
import { useSwitchOrganisation } from '@/hooks/useSession';

interface LastOwnerOptionsProps {
  organisation: Organisation;
  onNavigate: () => void;
  onDelete: () => void;
}

export function LastOwnerOptions({
  organisation,
  onNavigate,
  onDelete,
}: LastOwnerOptionsProps): ReactElement {
  const { t } = useTranslation();
  const switchOrganisation = useSwitchOrganisation();

  function openUsers(): void {
    onNavigate();
    switchOrganisation(organisation.id);
    router.navigate('/users');
  }

  return (
    <>
      <Notice
        kind="warning"
        title={t('settings.lastOwner.title', { organisation: organisation.name })}
        message={t('settings.lastOwner.message')}
      />
      <Button icon="people" label={t('settings.lastOwner.transfer')} onPress={openUsers} />
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('settings.deleteOrganisation.action')}
        onPress={onDelete}
      />
    </>
  );
}

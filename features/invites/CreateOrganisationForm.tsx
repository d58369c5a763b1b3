import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/components/form/useAppForm';
import { EntryCard } from '@/components/navigation/EntryCard';
import { Notice } from '@/components/Notice';
import { normaliseName, validateName } from '@/domain/names';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useInitialProfile } from './useInitialProfile';
import { useJoinContext } from './useJoinContext';

export function CreateOrganisationForm({ initialName }: { initialName: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useInitialProfile();
  const { openOrganisation } = useJoinContext();
  const createOrganisation = useCallable('createOrganisation', { showsErrorToast: false });
  const form = useAppForm({
    defaultValues: { name: initialName },
    onSubmit: async ({ value }) => {
      const result = await createOrganisation.call({ name: normaliseName(value.name), ...profile });
      if (result.status === 'success') openOrganisation(result.output.orgId);
    },
  });

  return (
    <form.AppForm>
      <EntryCard
        heading={{
          title: t('invites.welcome.createTitle'),
          message: t('invites.welcome.createMessage'),
        }}
      >
        <form.AppField name="name" validators={{ onChange: ({ value }) => validateName(value) }}>
          {(field) => (
            <field.TextField
              label={t('auth.organisationName')}
              autoCapitalize="words"
              submitOnReturn
            />
          )}
        </form.AppField>
        {createOrganisation.errorMessage !== null && (
          <Notice kind="error" message={createOrganisation.errorMessage} />
        )}
        <form.SubmitButton label={t('invites.welcome.create')} disabled={!isOnline} />
      </EntryCard>
    </form.AppForm>
  );
}

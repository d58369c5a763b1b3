import { useSelector } from '@tanstack/react-form';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { FieldError } from '@/components/form/fieldError';
import { useAppForm } from '@/components/form/useAppForm';
import { useUnsavedChangesGuard } from '@/components/navigation/useUnsavedChangesGuard';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { MemberAccess } from '@/domain/permissions';
import { parseEmailList, validateEmailList, type EmailList } from '@/domain/teams/emailList';
import { MAX_EMAILS_PER_LIST } from '@/domain/teams/limits';
import { useIsOnline } from '@/hooks/useIsOnline';

import { createAccessDraft, parseAccessDraft, type AccessDraft } from '../accessDraft';
import { GreenhouseAccessField, RoleField } from '../AccessFields';
import { formatAccessError } from '../accessText';

const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 8;
const MAX_PREVIEW_LENGTH = 80;

interface InviteFormProps {
  initialEmailText: string;
  initialAccess: MemberAccess;
  greenhouses: Greenhouse[];
  onSubmit: (emailList: EmailList, access: MemberAccess) => void;
}

function validateEmailText(emailText: string): FieldError | null {
  const error = validateEmailList(parseEmailList(emailText));
  if (error !== 'tooManyEmails') return error;
  return { key: 'members.form.tooManyEmails', values: { max: MAX_EMAILS_PER_LIST } };
}

function formatEmailHint(t: TFunction, { emails, invalidEntries }: EmailList): string {
  if (emails.length === 0) return t('members.form.emailsHint');
  const countText = t('members.form.emailCount', { count: emails.length });
  if (invalidEntries.length === 0) return countText;

  const text = invalidEntries.join(', ');
  const entries = text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text;
  const invalidText = t('members.form.invalidCount', { count: invalidEntries.length, entries });
  return `${countText} · ${invalidText}`;
}

export function InviteForm({
  initialEmailText,
  initialAccess,
  greenhouses,
  onSubmit,
}: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: { emailText: initialEmailText, access: createAccessDraft(initialAccess) },
    onSubmit: ({ value }) => {
      const parsed = parseAccessDraft(value.access, greenhouses);
      if (parsed.status === 'valid') onSubmit(parseEmailList(value.emailText), parsed.access);
    },
  });
  const emailText = useSelector(form.store, (state) => state.values.emailText);
  const wasSubmitted = useSelector(form.store, (state) => state.submissionAttempts > 0);
  const { discardDialog } = useUnsavedChangesGuard(emailText.trim() !== '');
  const emailList = parseEmailList(emailText);
  const count = emailList.emails.length;

  function validateAccess(draft: AccessDraft): string | undefined {
    const parsed = parseAccessDraft(draft, greenhouses);
    return parsed.status === 'invalid' ? formatAccessError(t, parsed.error) : undefined;
  }

  return (
    <form.AppForm>
      <Card>
        <form.AppField
          name="emailText"
          validators={{ onChange: ({ value }) => validateEmailText(value) }}
        >
          {(field) => (
            <field.TextField
              label={t('members.form.emails')}
              hint={formatEmailHint(t, emailList)}
              multiline
              numberOfLines={Math.min(Math.max(count + 1, MIN_LINE_COUNT), MAX_LINE_COUNT)}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </Card>
      <form.AppField name="access" validators={{ onChange: ({ value }) => validateAccess(value) }}>
        {({ state, handleChange }) => (
          <>
            <Card>
              <RoleField value={state.value} onChange={handleChange} />
            </Card>
            <Card>
              <GreenhouseAccessField
                value={state.value}
                onChange={handleChange}
                greenhouses={greenhouses}
                error={wasSubmitted ? state.meta.errors[0] : undefined}
              />
            </Card>
          </>
        )}
      </form.AppField>
      <form.SubmitButton
        label={count > 1 ? t('members.form.submitSeveral', { count }) : t('members.form.submit')}
        disabled={!isOnline}
        showInvalidNotice
      />
      {discardDialog}
    </form.AppForm>
  );
}

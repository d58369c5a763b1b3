import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PermissionGuard } from '@/components/navigation/PermissionGuard';
import { PushedScreen, TEXT_ACTION_STYLE } from '@/components/navigation/PushedScreen';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import type { MemberAccess } from '@/domain/permissions';
import type { EmailList } from '@/domain/teams/emailList';
import { useGoBack } from '@/hooks/useGoBack';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { useMemberSession } from '@/hooks/useSession';

import { InviteForm } from './InviteForm';
import { InviteProgress } from './InviteProgress';
import { InviteResultList } from './InviteResultList';
import { listFailedEntries } from './inviteResults';
import { useInviteBatch } from './useInviteBatch';

const DEFAULT_ACCESS: MemberAccess = { role: 'viewer', greenhouseIds: [] };

function InvitePeopleContent(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { organisation } = useMemberSession();
  const greenhouses = useGreenhouses();
  const { state, results, createInvites, resumeEditing } = useInviteBatch();
  const [initialAccess, setInitialAccess] = useState(DEFAULT_ACCESS);

  function submitInvites(emailList: EmailList, access: MemberAccess): void {
    setInitialAccess(access);
    void createInvites(emailList, access);
  }

  function renderForm(): ReactElement {
    if (greenhouses.status !== 'ready') return <QueryFallback state={greenhouses} />;
    return (
      <InviteForm
        initialEmailText={listFailedEntries(results).join('\n')}
        initialAccess={initialAccess}
        greenhouses={greenhouses.data}
        onSubmit={submitInvites}
      />
    );
  }

  return (
    <PushedScreen
      title={t('members.invitePeople')}
      subtitle={organisation.name}
      action={
        state.status === 'done' ? (
          <Button
            variant="text"
            compact
            label={t('common.done')}
            onPress={goBack}
            style={TEXT_ACTION_STYLE}
          />
        ) : null
      }
    >
      {state.status === 'done' ? (
        <InviteResultList results={results} onEditFailedEntries={resumeEditing} />
      ) : (
        <ScreenScrollView width="form">
          {state.status === 'sending' ? <InviteProgress {...state} /> : renderForm()}
        </ScreenScrollView>
      )}
    </PushedScreen>
  );
}

export function InvitePeopleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="manageMembers" title={t('members.invitePeople')}>
      <InvitePeopleContent />
    </PermissionGuard>
  );
}

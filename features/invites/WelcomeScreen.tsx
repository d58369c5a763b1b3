import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { hasPendingInvites } from '@/domain/teams/invites';
import { useInviteQuery } from '@/hooks/useInviteQuery';
import { useSession, useUser } from '@/hooks/useSession';

import { CreateOrganisationForm } from './CreateOrganisationForm';
import { InviteOffers } from './InviteOffers';
import { InviteSkeleton } from './InviteSkeleton';
import { JoinScreen } from './JoinScreen';
import { useJoinContext } from './useJoinContext';

function WelcomeContent(): ReactElement {
  const { t } = useTranslation();
  const { email } = useJoinContext().account;
  const { organisationName = '' } = useLocalSearchParams();
  const { state, refreshData } = useInviteQuery('listPendingInvites', {});
  const [isFormRequested, setIsFormRequested] = useState(false);
  if (state.status === 'loading') return <InviteSkeleton />;

  const hasInvites = state.status === 'ready' && hasPendingInvites(state.data);
  const checkAgainAction = { label: t('invites.none.checkAgain'), onPress: refreshData };
  return (
    <>
      {hasInvites && <InviteOffers pendingInvites={state.data} onStale={refreshData} />}
      {hasInvites && !isFormRequested ? (
        <Card padded={false}>
          <ListRow
            leading={<IconBadge icon="add" />}
            title={t('invites.welcome.createInstead')}
            onPress={() => setIsFormRequested(true)}
          />
        </Card>
      ) : (
        <CreateOrganisationForm initialName={String(organisationName)} />
      )}
      {state.status === 'ready' && !hasInvites && (
        <Notice
          icon="mail"
          title={t('invites.welcome.noInviteTitle')}
          message={t('invites.welcome.noInviteMessage', { email })}
          action={checkAgainAction}
        />
      )}
      {state.status === 'error' && (
        <Notice
          kind="error"
          title={t('invites.welcome.lookupFailed')}
          message={t(`errors.${state.reason}`)}
          action={checkAgainAction}
        />
      )}
    </>
  );
}

/** For a user with no organisation, and for a member who wants another. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const user = useUser();
  const [hadNoOrganisation, setHadNoOrganisation] = useState(false);
  const [isFormerMember, setIsFormerMember] = useState(false);
  if (status === 'noOrganisation' && !hadNoOrganisation) {
    setHadNoOrganisation(true);
    // The User document is created together with the first membership.
    setIsFormerMember(user !== null);
  }

  if (status === 'signedOut') return <Redirect href="/sign-in" />;
  // The first membership can also come from another device, or from a request whose reply was lost.
  if (status === 'member' && hadNoOrganisation) return <Redirect href="/" />;
  return (
    <JoinScreen title={t('invites.welcome.title')} showsAccountDeletion={hadNoOrganisation}>
      {isFormerMember && <Notice message={t('invites.welcome.formerMember')} />}
      <WelcomeContent />
    </JoinScreen>
  );
}

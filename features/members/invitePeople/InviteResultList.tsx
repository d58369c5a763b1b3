import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentCard } from '@/components/AccentCard';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { ScreenList } from '@/components/navigation/ScreenBody';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import type { Tone } from '@/constants/theme';

import { hasPendingInvite, listFailedEntries, type InviteResult } from './inviteResults';
import { ShareInvitesCard } from './ShareInvitesCard';

const STATUS_STYLES: Record<InviteResult['status'], { icon: IconName; tone: Tone }> = {
  invited: { icon: 'checkmark-circle', tone: 'success' },
  alreadyInvited: { icon: 'mail', tone: 'neutral' },
  alreadyMember: { icon: 'person', tone: 'neutral' },
  emailInvalid: { icon: 'alert-circle', tone: 'error' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

function InviteResultRow({ result }: { result: InviteResult }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[result.status];
  return (
    <AccentCard tone={tone} padded={false}>
      <ListRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={result.entry}
        subtitle={
          result.status === 'failed'
            ? t(`errors.${result.reason}`)
            : t(`members.results.${result.status}`)
        }
      />
    </AccentCard>
  );
}

interface InviteResultListProps {
  results: InviteResult[];
  onEditFailedEntries: () => void;
}

export function InviteResultList({
  results,
  onEditFailedEntries,
}: InviteResultListProps): ReactElement {
  const { t } = useTranslation();
  const pendingResults = results.filter(hasPendingInvite);
  const failedEntries = listFailedEntries(results);

  return (
    <ScreenList
      width="form"
      header={
        <>
          {failedEntries.length > 0 && (
            <Notice
              kind="error"
              message={t('members.results.failedCount', { count: failedEntries.length })}
              action={{ label: t('members.results.editFailed'), onPress: onEditFailedEntries }}
            />
          )}
          {pendingResults.length > 0 && <ShareInvitesCard results={pendingResults} />}
          <SectionHeader title={t('members.results.title')} />
        </>
      }
      data={results}
      keyExtractor={({ entry }) => entry}
      renderItem={({ item }) => <InviteResultRow result={item} />}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/options';
import type { LogEntry } from '@/domain/usageLog/types';
import { buildMembershipsQuery } from '@/firebase/members';
import { AUTOMATIC_ACTOR } from '@/firebase/usageLog';
import { getQueryData } from '@/hooks/queries/queryState';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useMembership } from '@/hooks/useSession';

/** Former members have no Membership, so they are found in the loaded `entries`. */
export function useActorOptions(
  entries: LogEntry[],
  selectedActor: string | null,
): Option<string | null>[] {
  const { t } = useTranslation();
  const members = getQueryData(useLiveQuery(buildMembershipsQuery(useMembership().orgId)));
  const options: Option<string | null>[] = [
    { value: null, label: t('usageLog.filters.allActors') },
    {
      value: AUTOMATIC_ACTOR,
      label: t('usageLog.filters.automatic'),
      description: t('usageLog.filters.automaticDescription'),
    },
  ];
  if (members === null) return options;

  options.push(
    ...members
      .map(({ userId, displayName, email }) => ({
        value: userId,
        label: displayName,
        description: email,
      }))
      .sort((first, second) => first.label.localeCompare(second.label)),
  );

  const hasOption = (actor: string | null): boolean => options.some(({ value }) => value === actor);
  const formerMemberText = t('usageLog.filters.formerMember');
  for (const { userId, userName } of entries) {
    if (userName !== null && !hasOption(userId)) {
      options.push({ value: userId, label: userName, description: formerMemberText });
    }
  }
  if (!hasOption(selectedActor)) options.push({ value: selectedActor, label: formerMemberText });
  return options;
}

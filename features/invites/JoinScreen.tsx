import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { SkeletonRow } from '@/components/SkeletonRow';
import { SPACING } from '@/constants/theme';
import { useSession, useSwitchOrganisation } from '@/hooks/useSession';

import { AccountCard } from './AccountCard';
import { InviteIntro } from './InviteIntro';
import { InviteSkeleton } from './InviteSkeleton';
import { JoinContext } from './useJoinContext';

interface JoinScreenProps {
  title: string;
  showsAccountDeletion?: boolean;
  /** Mounted only while a user is signed in. */
  children: ReactNode;
}

/** The scaffold of the screens on which a user joins or creates an organisation. */
export function JoinScreen({
  title,
  showsAccountDeletion = false,
  children,
}: JoinScreenProps): ReactElement {
  const session = useSession();
  const switchOrganisation = useSwitchOrganisation();
  const [targetOrgId, setTargetOrgId] = useState<string | null>(null);
  const { account } = session;

  // `children` depend on the memberships. Only the first load hides them: a later one would discard
  // typed text.
  const [hasSessionLoaded, setHasSessionLoaded] = useState(false);
  if (session.status !== 'loading' && !hasSessionLoaded) setHasSessionLoaded(true);

  // A session error also opens the Dashboard's route, which shows that error with Retry.
  const shouldOpenDashboard =
    (session.status === 'member' && session.membership.orgId === targetOrgId) ||
    (session.status === 'error' && targetOrgId !== null);
  useEffect(() => {
    if (shouldOpenDashboard) router.dismissTo('/');
  }, [shouldOpenDashboard]);

  function openOrganisation(orgId: string): void {
    switchOrganisation(orgId);
    setTargetOrgId(orgId);
  }

  function renderContent(): ReactElement {
    if (session.status === 'signedOut') return <InviteIntro />;
    if (account === null || !hasSessionLoaded || targetOrgId !== null) {
      return (
        <>
          <InviteSkeleton />
          <Card style={styles.accountSkeleton}>
            <SkeletonRow />
          </Card>
        </>
      );
    }
    return (
      <JoinContext key={account.userId} value={{ account, openOrganisation }}>
        {children}
        <AccountCard showsDeletion={showsAccountDeletion} />
      </JoinContext>
    );
  }

  return <EntryScreen title={title}>{renderContent()}</EntryScreen>;
}

const styles = StyleSheet.create({ accountSkeleton: { paddingVertical: SPACING.md } });

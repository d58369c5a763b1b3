import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenList } from '@/components/navigation/ScreenBody';
import { NextPageFooter } from '@/components/NextPageFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { MINUTE_MS, type EpochMs } from '@/domain/time';
import { groupEntriesByDay } from '@/domain/usageLog/groupEntriesByDay';
import type { LogEntry } from '@/domain/usageLog/types';
import { buildLogQuery, LOG_PAGE_OPTIONS } from '@/firebase/usageLog';
import { getQueryData } from '@/hooks/queries/queryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useMembership } from '@/hooks/useSession';

import { LogEntryRow } from './LogEntryRow';
import { LogFilterRow } from './LogFilterRow';
import { LogSkeleton } from './LogSkeleton';
import { setLogFilters, useLogFilters } from './useLogFilters';
import { useLogLookups } from './useLogLookups';

type LogListItem = { id: string } & (
  | { kind: 'day'; dayStart: EpochMs }
  | { kind: 'entry'; entry: LogEntry; isFirstOfDay: boolean; isLastOfDay: boolean }
);

function buildListItems(entries: LogEntry[], timezone: string): LogListItem[] {
  return groupEntriesByDay(entries, timezone).flatMap((day): LogListItem[] => [
    { id: String(day.dayStart), kind: 'day', dayStart: day.dayStart },
    ...day.entries.map((entry, index): LogListItem => ({
      id: entry.id,
      kind: 'entry',
      entry,
      isFirstOfDay: index === 0,
      isLastOfDay: index === day.entries.length - 1,
    })),
  ]);
}

function DayHeader({ dayStart, timezone }: { dayStart: EpochMs; timezone: string }): ReactElement {
  const { formatDayHeading } = useFormatters();
  return <SectionHeader title={formatDayHeading(dayStart, timezone, useNow(MINUTE_MS))} />;
}

export function LogList({ timezone }: { timezone: string }): ReactElement {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const filters = useLogFilters();
  const lookups = useLogLookups();
  const { state, nextPageStatus, loadNextPage } = usePagedQuery(
    [buildLogQuery(orgId, filters)],
    LOG_PAGE_OPTIONS,
  );
  const entries = getQueryData(state);
  const items = useMemo(() => buildListItems(entries ?? [], timezone), [entries, timezone]);

  function renderItem({ item }: { item: LogListItem }): ReactElement {
    if (item.kind === 'day') return <DayHeader dayStart={item.dayStart} timezone={timezone} />;
    return (
      <LogEntryRow
        entry={item.entry}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        timezone={timezone}
        lookups={lookups}
      />
    );
  }

  function renderEmptyList(): ReactElement {
    if (state.status !== 'ready') {
      return <QueryFallback state={state} skeleton={<LogSkeleton />} />;
    }
    if (filters.actor === null && filters.type === null) {
      return (
        <EmptyState
          icon="time-outline"
          title={t('usageLog.empty.title')}
          message={t('usageLog.empty.message')}
          action={{ label: t('navigation.goToDashboard'), onPress: () => router.dismissTo('/') }}
        />
      );
    }
    return (
      <EmptyState
        icon="funnel-outline"
        tone="primary"
        title={t('usageLog.noMatches.title')}
        message={t('usageLog.noMatches.message')}
        action={{
          label: t('usageLog.noMatches.action'),
          onPress: () => setLogFilters({ actor: null, type: null }),
        }}
      />
    );
  }

  return (
    <ScreenList
      width="list"
      refreshable
      header={<LogFilterRow filters={filters} entries={entries ?? []} />}
      data={items}
      renderItem={renderItem}
      initialNumToRender={14}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <NextPageFooter
          label={t('usageLog.showOlder')}
          status={nextPageStatus}
          onLoad={loadNextPage}
        />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
    />
  );
}

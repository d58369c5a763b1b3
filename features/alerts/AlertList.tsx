import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenList } from '@/components/navigation/ScreenBody';
import { NextPageFooter } from '@/components/NextPageFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { isAlertInScope } from '@/domain/alerts/alertGroups';

import { AlertCard } from './AlertCard';
import { AlertFilterRow } from './AlertFilterRow';
import { AlertListSkeleton } from './AlertListSkeleton';
import { MissingPushNotice } from './MissingPushNotice';
import { NoAlerts } from './NoAlerts';
import { useAlertFilters } from './useAlertFilters';
import { useAlertRows, type AlertListData, type AlertRow } from './useAlertRows';

export function AlertList({ greenhouses, unresolvedAlerts }: AlertListData): ReactElement {
  const { t } = useTranslation();
  const { filters, updateFilters } = useAlertFilters(greenhouses);
  const { state, nextPageStatus, loadNextPage } = useAlertRows(
    { greenhouses, unresolvedAlerts },
    filters,
  );

  const showsResolved = filters.status === 'resolved';
  const rows = state.status === 'ready' ? state.data : [];
  const unresolvedCount = unresolvedAlerts.filter((alert) => isAlertInScope(alert, filters)).length;
  const hiddenUnresolvedCount = unresolvedAlerts.length - unresolvedCount;

  function clearFilters(): void {
    updateFilters({ greenhouseId: null, kind: null });
  }

  function renderRow(row: AlertRow): ReactElement {
    if (row.type === 'acknowledgedHeading') {
      return <SectionHeader title={t('alerts.acknowledged')} />;
    }
    return <AlertCard group={row.group} greenhouse={row.greenhouse} />;
  }

  function renderEmptyList(): ReactElement {
    if (state.status !== 'ready') {
      return <QueryFallback state={state} skeleton={<AlertListSkeleton />} />;
    }
    const mayHideAlerts = showsResolved
      ? filters.greenhouseId !== null || filters.kind !== null
      : hiddenUnresolvedCount > 0;
    return (
      <NoAlerts
        showsResolved={showsResolved}
        onClearFilters={mayHideAlerts ? clearFilters : undefined}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (showsResolved) {
      return (
        <NextPageFooter
          label={t('alerts.showOlder')}
          status={nextPageStatus}
          onLoad={loadNextPage}
        />
      );
    }
    if (rows.length === 0 || hiddenUnresolvedCount === 0) return null;
    return (
      <Button
        variant="text"
        label={t('alerts.filters.showHidden', { count: hiddenUnresolvedCount })}
        onPress={clearFilters}
      />
    );
  }

  return (
    <ScreenList
      width="list"
      refreshable
      header={
        <>
          <AlertFilterRow
            filters={filters}
            updateFilters={updateFilters}
            greenhouses={greenhouses}
            unresolvedCount={unresolvedCount}
          />
          <MissingPushNotice />
        </>
      }
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      onEndReached={showsResolved ? loadNextPage : undefined}
      onEndReachedThreshold={0.5}
    />
  );
}

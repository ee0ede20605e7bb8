import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRollCallEntries, type EntryFilter } from '../../services/rollCalls';
import type { Schema } from '../../types/api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { Chip, HorizontalStrip, QueryList, SearchField, type QueryResult } from '../common';
import { EntryRow } from './EntryRow';
import { ENTRY_STATUSES, getStatusCount, type EntryStatus } from './rollCallText';
import { ClassTotalsRow } from './RollCallTotals';

interface ListProps {
  report: Schema<'RollCallReport'>;
  reportQuery: QueryResult<unknown>;
  header: ReactNode;
}

export function ClassList(props: ListProps & { onSelect(className: string | null): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={props.reportQuery}
      items={props.report.classes}
      getKey={({ className }) => className ?? ''}
      renderItem={item => <ClassTotalsRow {...item} onPress={() => props.onSelect(item.className)} />}
      header={props.header}
      empty={{ icon: 'people', tone: 'neutral', title: t('safety.rollCall.nobody') }}
    />
  );
}

interface StudentListProps extends ListProps {
  className: EntryFilter['className'];
  onClearClass(): void;
}

export function StudentList({
  report,
  reportQuery,
  header,
  className,
  onClearClass,
}: StudentListProps): ReactElement {
  const { t } = useTranslation();
  const totals = report.classes.find(item => item.className === className)?.totals ?? report.totals;
  const [status, setStatus] = useState<EntryStatus>(
    () => ENTRY_STATUSES.find(candidate => getStatusCount(totals, candidate) > 0) ?? 'safe',
  );
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const entriesQuery = useRollCallEntries(report.id, search ? { search } : { status, className });
  const refetchAll = (): Promise<unknown> => Promise.all([entriesQuery.refetch(), reportQuery.refetch()]);

  const filters = (
    <HorizontalStrip>
      {!!className && (
        <Chip role="button" isSelected label={className} trailingIcon="close" onPress={onClearClass} />
      )}
      {ENTRY_STATUSES.map(value => (
        <Chip
          key={value}
          label={`${t(`safety.rollCall.statuses.${value}`)} ${getStatusCount(totals, value)}`}
          isSelected={value === status}
          onPress={() => setStatus(value)}
        />
      ))}
    </HorizontalStrip>
  );

  return (
    <QueryList
      query={{ ...entriesQuery, refetch: refetchAll }}
      items={entriesQuery.data}
      getKey={entry => entry.userId}
      renderItem={entry => <EntryRow rollCallId={report.id} entry={entry} canMark={report.canMark} />}
      header={
        <>
          {header}
          <SearchField
            placeholder={t('safety.rollCall.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {!search && filters}
        </>
      }
      empty={
        search
          ? {
              icon: 'search',
              tone: 'neutral',
              title: t('common.noMatches'),
              message: t('common.noMatchesMessage'),
            }
          : { icon: 'people', tone: 'neutral', title: t(`safety.rollCall.emptyStatuses.${status}`) }
      }
    />
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkEntry,
  useRollCallEntries,
  type EntryFilter,
  type EntryMark,
  type RollCallEntry,
} from '../../services/rollCalls';
import type { Schema } from '../../types/api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import {
  Button,
  Chip,
  ErrorBanner,
  getNoMatchesStatus,
  HorizontalStrip,
  OptionSheet,
  QueryList,
  SearchField,
  Sheet,
  showToast,
  type QueryResult,
} from '../common';
import { EntryRow } from './EntryRow';
import { ENTRY_STATUSES, getStatusCount, type EntryStatus } from './rollCallText';
import { ClassTotalsRow } from './RollCallTotals';

const MARKS: EntryMark['status'][] = ['safe', 'needsHelp', 'unaccounted'];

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
  const markEntry = useMarkEntry(report.id);
  // Both are snapshots, because a live update can remove a row while its sheet or its refusal is showing.
  const [selectedEntry, setSelectedEntry] = useState<RollCallEntry | null>(null);
  const [markedEntry, setMarkedEntry] = useState<RollCallEntry | null>(null);

  const submitMark = (entry: RollCallEntry, mark: EntryMark['status']): void => {
    const confirmation = `${entry.name} · ${t(`safety.rollCall.statuses.${mark}`)}`;
    const input = { userId: entry.userId, status: mark, previousStatus: entry.status };
    if (markEntry.submit(input, { onSuccess: () => showToast(confirmation) })) setMarkedEntry(entry);
  };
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
    <>
      <QueryList
        query={{ ...entriesQuery, refetch: refetchAll }}
        items={entriesQuery.data}
        getKey={entry => entry.userId}
        renderItem={entry => (
          <EntryRow
            entry={entry}
            canMark={report.canMark}
            showsStatus={!!search}
            pendingUserId={markEntry.isPending ? markedEntry?.userId : undefined}
            onMarkSafe={() => submitMark(entry, 'safe')}
            onPress={() => setSelectedEntry(entry)}
          />
        )}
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
            ? getNoMatchesStatus()
            : { icon: 'people', tone: 'neutral', title: t(`safety.rollCall.emptyStatuses.${status}`) }
        }
      />
      {selectedEntry && (
        <OptionSheet
          title={t('safety.rollCall.markTitle', { name: selectedEntry.name })}
          options={MARKS.map(value => ({ value, label: t(`safety.rollCall.statuses.${value}`) }))}
          value={selectedEntry.status === 'onLeave' ? null : selectedEntry.status}
          onChange={mark => submitMark(selectedEntry, mark)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
      {markEntry.error && (
        <Sheet title={t('safety.rollCall.notMarked', { name: markedEntry?.name })} onClose={markEntry.reset}>
          <ErrorBanner error={markEntry.error} />
          <Button variant="secondary" label={t('common.done')} onPress={markEntry.reset} />
        </Sheet>
      )}
    </>
  );
}

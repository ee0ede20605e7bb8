import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster, type RosterFilter, type RosterRow, type RosterScope } from '../../services/dorm';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import {
  getNoMatchesStatus,
  getVisibleData,
  HorizontalStrip,
  IconButton,
  QueryList,
  ScreenLayout,
  SearchField,
  SectionHeader,
  SegmentedControl,
  type StatusViewProps,
} from '../common';
import { ExportButton } from '../files/ExportButton';
import { isAttentionNeeded } from './appearance';
import { MarkRoomSheet } from './MarkRoomSheet';
import { MarkSheet } from './MarkSheet';
import { NightChip } from './NightChip';
import { RosterEntryRow } from './RosterEntryRow';
import { RosterSummary } from './RosterSummary';

interface RosterProps {
  scope: RosterScope;
  onDateChange(date: string | undefined): void;
  /** The chips that choose the building or class. */
  scopeChips: ReactNode;
  /** Undefined when the roster spans buildings. */
  building?: Schema<'DormBuilding'>;
  /** Shown below the totals. */
  children?: ReactNode;
}

export function Roster({ scope, onDateChange, scopeChips, building, children }: RosterProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const [openRow, setOpenRow] = useState<RosterRow | null>(null);
  const [openRoom, setOpenRoom] = useState<Schema<'DormRosterRoom'> | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = useRoster(scope, filter, search);
  const { night, rows } = getVisibleData(query) ?? {};
  const isSearching = searchText !== null;
  const canMark = night?.canMarkPresent ?? false;

  const getRoomTitle = ({ room }: RosterRow): string =>
    joinDetails(!building && room.buildingName, t('dorm.room', { name: room.roomName }));

  function renderRoomHeader(row: RosterRow): ReactElement {
    const offersMark = canMark && row.room.entries.filter(isAttentionNeeded).length > 1;
    const action = { label: t('dorm.markRoom'), onPress: () => setOpenRoom(row.room) };
    return <SectionHeader title={getRoomTitle(row)} action={offersMark ? action : undefined} />;
  }

  function getEmptyState(): StatusViewProps {
    if (search) return getNoMatchesStatus();
    if (filter === 'needsAttention') {
      return {
        icon: 'checkmark-done',
        tone: 'green',
        title: t('dorm.nobodyMissing'),
        message: t('dorm.nobodyMissingMessage'),
      };
    }
    return {
      icon: 'bed',
      tone: 'amber',
      title: t('dorm.emptyRoster'),
      message: t('dorm.emptyRosterMessage'),
    };
  }

  const header = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('dorm.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <HorizontalStrip>
        <NightChip date={scope.date} currentDate={night?.currentDate} onChange={onDateChange} />
        {scopeChips}
      </HorizontalStrip>
      {night && !isSearching && <RosterSummary night={night} building={building} />}
      {!isSearching && children}
      {night && (
        <SegmentedControl
          value={filter}
          onChange={setFilter}
          options={[
            {
              value: 'needsAttention',
              label: t('dorm.needsAttention', { total: night.totals.absent + night.totals.pending }),
            },
            { value: 'all', label: t('dorm.everyone') },
          ]}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title={t('dorm.roster')}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? t('dorm.closeSearch') : t('dorm.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
          <ExportButton
            path="/dorm/roster/export"
            query={{ ...scope, date: night?.date }}
            baseName={`${t('dorm.roster')} ${night?.date}`}
            disabled={!night}
          />
        </>
      }
    >
      <QueryList
        query={query}
        items={rows}
        header={header}
        empty={getEmptyState()}
        getKey={row => row.entry.student.id}
        getSectionTitle={getRoomTitle}
        renderSectionHeader={renderRoomHeader}
        renderItem={row => (
          <RosterEntryRow entry={row.entry} canMark={canMark} onPress={() => setOpenRow(row)} />
        )}
      />
      {night && openRow && <MarkSheet night={night} row={openRow} onClose={() => setOpenRow(null)} />}
      {night && openRoom && (
        <MarkRoomSheet date={night.date} room={openRoom} onClose={() => setOpenRoom(null)} />
      )}
    </ScreenLayout>
  );
}

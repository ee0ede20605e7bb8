import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryRow } from '../../components/admin/AuditEntryRow';
import { formatDateRange } from '../../components/admin/dateRange';
import { DateRangeFields } from '../../components/admin/DateRangeFields';
import { FilterChip } from '../../components/admin/FilterChip';
import {
  Button,
  Chip,
  HorizontalStrip,
  QueryList,
  ScreenLayout,
  SearchField,
  Sheet,
  type Option,
} from '../../components/common';
import { getCurrentLanguage, resources } from '../../i18n';
import { useAuditEntries, type DateRange } from '../../services/adminSchool';
import type { Schema } from '../../types/api';
import { addCalendarDays } from '../../utils/formatters';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useFormatters } from '../../utils/useFormatters';

type AuditAction = Schema<'AuditAction'>;

function listActionOptions(): Option<AuditAction>[] {
  const language = getCurrentLanguage();
  return Object.entries(resources[language].translation.auditActions)
    .map(([action, label]) => ({ value: action as AuditAction, label }))
    .sort((left, right) => left.label.localeCompare(right.label, language));
}

interface DateFilterSheetProps {
  value: DateRange | undefined;
  onChange(range: DateRange | undefined): void;
  onClose(): void;
}

function DateFilterSheet({ value, onChange, onClose }: DateFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormatters().getSchoolDate();
  const [range, setRange] = useState(value ?? { startDate: addCalendarDays(today, -6), endDate: today });
  const applyRange = (nextRange: DateRange | undefined): void => {
    onClose();
    onChange(nextRange);
  };
  return (
    <Sheet title={t('admin.audit.dates')} onClose={onClose}>
      <DateRangeFields value={range} onChange={setRange} />
      <Button label={t('admin.audit.applyDates')} onPress={() => applyRange(range)} />
      <Button variant="secondary" label={t('admin.audit.anyDate')} onPress={() => applyRange(undefined)} />
    </Sheet>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [searchText, setSearchText] = useState('');
  const [action, setAction] = useState<AuditAction>();
  const [range, setRange] = useState<DateRange>();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const entries = useAuditEntries({ search, action, ...range });

  const header = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('admin.audit.search')} />
      <HorizontalStrip>
        <FilterChip
          title={t('admin.audit.action')}
          allLabel={t('admin.audit.allActions')}
          options={listActionOptions()}
          value={action}
          onChange={setAction}
        />
        <Chip
          role="button"
          trailingIcon="chevron-down"
          label={range ? formatDateRange(formatters, range) : t('admin.audit.anyDate')}
          isSelected={range !== undefined}
          onPress={() => setIsChoosingDates(true)}
        />
        {!action && (
          <Chip role="button" label={t('admin.audit.lookups')} onPress={() => setAction('locationViewed')} />
        )}
      </HorizontalStrip>
    </>
  );
  return (
    <ScreenLayout title={t('admin.audit.title')}>
      <QueryList
        query={entries}
        items={entries.data}
        getKey={entry => entry.id}
        getSectionTitle={entry => formatters.formatDay(entry.at)}
        header={header}
        renderItem={entry => <AuditEntryRow entry={entry} />}
        empty={
          search || action || range
            ? {
                icon: 'search',
                tone: 'blue',
                title: t('common.noMatches'),
                message: t('admin.noMatchesMessage'),
              }
            : {
                icon: 'receipt',
                tone: 'neutral',
                title: t('admin.audit.empty'),
                message: t('admin.audit.emptyMessage'),
              }
        }
      />
      {isChoosingDates && (
        <DateFilterSheet value={range} onChange={setRange} onClose={() => setIsChoosingDates(false)} />
      )}
    </ScreenLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  getNoMatchesStatus,
  IconButton,
  ListRow,
  ProgressBar,
  QueryList,
  ScreenLayout,
  SearchField,
  SegmentedControl,
  Text,
  type StatusViewProps,
} from '../../components/common';
import { getTerminalIcon, STATUS_TONES } from '../../components/terminal/appearance';
import {
  TERMINAL_FILTERS,
  useTerminalCounts,
  useTerminals,
  type TerminalFilter,
} from '../../services/terminals';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useFormatters } from '../../utils/useFormatters';

function OnlineSummary(): ReactElement | null {
  const { t } = useTranslation();
  const counts = useTerminalCounts().data;
  if (!counts || counts.activeCount === 0) return null;
  const { onlineCount, activeCount } = counts;
  const summary = t('terminals.admin.onlineSummary', { onlineCount, activeCount });
  return (
    <Card>
      <Text variant="figure">{summary}</Text>
      <ProgressBar
        progress={onlineCount / activeCount}
        label={summary}
        tone={onlineCount === activeCount ? 'green' : 'amber'}
      />
    </Card>
  );
}

function TerminalRow({ terminal }: { terminal: Schema<'Terminal'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const { status, lastSeenAt } = terminal;
  const subtitle =
    status === 'offline' && lastSeenAt
      ? joinDetails(t('terminals.admin.lastSeen'), formatRelativeTime(lastSeenAt))
      : joinDetails(t(`terminals.types.${terminal.type}`), terminal.zone.name);
  return (
    <ListRow
      icon={getTerminalIcon(terminal)}
      tone={status === 'retired' ? 'neutral' : 'teal'}
      title={terminal.name}
      subtitle={subtitle}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`terminals.statuses.${status}`)} />}
      onPress={() => navigation.navigate('TerminalDetail', { terminalId: terminal.id })}
    />
  );
}

export function AdminTerminalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<TerminalFilter>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useTerminals(filter, search);
  const register = {
    label: t('terminals.admin.register'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('RegisterTerminal'),
  };

  const empty: StatusViewProps = search
    ? getNoMatchesStatus()
    : {
        icon: 'hardware-chip',
        tone: 'teal',
        title: t(`terminals.admin.empty.${filter}.title`),
        message: t(`terminals.admin.empty.${filter}.message`),
        action: filter === 'active' ? register : undefined,
      };
  const header = (
    <>
      <OnlineSummary />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('terminals.admin.search')}
      />
      <SegmentedControl
        options={TERMINAL_FILTERS.map(value => ({ value, label: t(`terminals.admin.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <ScreenLayout title={t('terminals.admin.title')} actions={<IconButton {...register} />}>
      <QueryList
        query={query}
        items={query.data}
        header={header}
        empty={empty}
        getKey={terminal => terminal.id}
        renderItem={terminal => <TerminalRow terminal={terminal} />}
      />
    </ScreenLayout>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Card,
  Column,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  Row,
  ScreenLayout,
  SectionHeader,
  Text,
} from '../../components/common';
import { getTerminalIcon, STATUS_TONES } from '../../components/terminal/appearance';
import { TerminalActions } from '../../components/terminal/TerminalActions';
import { useTerminal } from '../../services/terminals';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

type Terminal = Schema<'TerminalDetail'>;

function TerminalSummary({ terminal }: { terminal: Terminal }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { status, lastSeenAt } = terminal;
  const facts = [
    { title: t('terminals.admin.lastSeen'), value: lastSeenAt && formatRelativeTime(lastSeenAt) },
    { title: t('terminals.admin.device'), value: t(`terminals.admin.deviceKinds.${terminal.deviceKind}`) },
    { title: t('terminals.form.zone'), value: terminal.zone.name },
    { title: t('terminals.form.room'), value: terminal.room?.name },
    { title: t('terminals.admin.dormBuilding'), value: terminal.dormBuilding?.name },
    { title: t('terminals.form.merchantName'), value: terminal.merchantName },
  ];
  return (
    <>
      <Card>
        <Row>
          <IconTile icon={getTerminalIcon(terminal)} tone="teal" size={52} />
          <Column gap="none" fill>
            <Text variant="headline">{terminal.name}</Text>
            <Text variant="caption" color="muted">
              {t(`terminals.types.${terminal.type}`)}
            </Text>
          </Column>
          <Badge tone={STATUS_TONES[status]} label={t(`terminals.statuses.${status}`)} />
        </Row>
      </Card>
      {status === 'neverConnected' && (
        <Banner tone="blue" icon="information-circle-outline" message={t('terminals.admin.neverConnected')} />
      )}
      <ListGroup>
        {facts.map(({ title, value }) =>
          value ? <ListRow key={title} title={title} value={value} /> : null,
        )}
      </ListGroup>
    </>
  );
}

function OutageList({ outages }: Pick<Terminal, 'outages'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const formatLength = (startedAt: string, endedAt: string): string =>
    formatDuration(Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000)));
  return (
    <>
      <SectionHeader title={t('terminals.admin.outages')} />
      <ListGroup>
        {outages.length === 0 && (
          <ListRow icon="checkmark" tone="green" title={t('terminals.admin.noOutages')} />
        )}
        {outages.map(({ startedAt, endedAt }) => (
          <ListRow
            key={startedAt}
            icon="cloud-offline"
            tone={endedAt ? 'neutral' : 'amber'}
            title={formatDateTime(startedAt)}
            value={endedAt ? formatLength(startedAt, endedAt) : t('terminals.admin.ongoing')}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function TerminalDetailScreen({ route }: StaticScreenProps<{ terminalId: string }>): ReactElement {
  const { terminalId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTerminal(terminalId);
  const editButton = query.data && query.data.status !== 'retired' && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditTerminal', { terminalId })}
    />
  );

  return (
    <ScreenLayout title={t('terminals.admin.terminal')} actions={editButton}>
      <QueryContent query={query}>
        {terminal => (
          <>
            <TerminalSummary terminal={terminal} />
            {terminal.status !== 'retired' && <TerminalActions terminal={terminal} />}
            {terminal.lastSeenAt && <OutageList outages={terminal.outages} />}
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '../../services/alerts';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, Badge, Banner, Card, ListGroup, ListRow, SectionHeader, Text } from '../common';
import { formatHealthReading } from './alertText';

type DetailsProps<Kind> = { details: Extract<Alert['details'], { kind: Kind }> };

/** A list inside the screen's scroll view is not virtualised. The linked screen shows every row. */
const MAX_ROW_COUNT = 20;

function OverflowRow({ totalCount }: { totalCount: number }): ReactElement {
  const { t } = useTranslation();
  return <ListRow title={t('alerts.more', { total: totalCount - MAX_ROW_COUNT })} />;
}

function HelpDetails({ details }: DetailsProps<'helpRequest'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="caption" color="muted">
        {t(`alerts.helpSources.${details.source}`)}
      </Text>
      <Text variant={details.note ? 'headline' : 'body'}>
        {details.note ? `“${details.note}”` : t('alerts.noNote')}
      </Text>
    </Card>
  );
}

function HealthDetails({ details }: DetailsProps<'fever' | 'symptoms'>): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useFormatters();
  const { latestEdit } = details;
  return (
    <ListGroup>
      <ListRow
        icon="thermometer"
        tone="red"
        title={formatHealthReading(details)}
        subtitle={t('alerts.checkInOn', { day: formatDay(details.date) })}
      />
      {latestEdit && (
        <ListRow
          icon="create"
          tone={latestEdit.flagged ? 'amber' : 'green'}
          title={formatHealthReading(latestEdit)}
          subtitle={t(latestEdit.flagged ? 'alerts.edited' : 'alerts.editedToNormal', {
            time: formatDateTime(latestEdit.editedAt),
          })}
        />
      )}
    </ListGroup>
  );
}

function DormDetails({ details: { students, outages, date } }: DetailsProps<'dormAbsence'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimeRange } = useFormatters();
  return (
    <>
      {outages.map(({ terminalName, startedAt, endedAt }) => (
        <Banner
          key={terminalName + startedAt}
          tone="amber"
          icon="cloud-offline-outline"
          message={
            endedAt
              ? t('alerts.outage', { terminalName, period: formatTimeRange(startedAt, endedAt) })
              : t('alerts.outageFrom', { terminalName, time: formatTime(startedAt) })
          }
        />
      ))}
      <SectionHeader title={t('alerts.absentOn', { date: formatDate(date) })} />
      <ListGroup>
        {students.slice(0, MAX_ROW_COUNT).map(({ id, name, roomName, hasPendingLeave }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('alerts.room', { roomName })}
            trailing={hasPendingLeave && <Badge tone="amber" label={t('alerts.leavePending')} />}
          />
        ))}
        {students.length > MAX_ROW_COUNT && <OverflowRow totalCount={students.length} />}
      </ListGroup>
    </>
  );
}

function TerminalDetails({ details: { terminals } }: DetailsProps<'terminalsOffline'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <ListGroup>
      {terminals.slice(0, MAX_ROW_COUNT).map(({ id, name, offlineSince }) => (
        <ListRow
          key={id}
          icon="cloud-offline"
          tone="amber"
          title={name}
          subtitle={t('alerts.wentOffline', { time: formatDateTime(offlineSince) })}
        />
      ))}
      {terminals.length > MAX_ROW_COUNT && <OverflowRow totalCount={terminals.length} />}
    </ListGroup>
  );
}

/** The facts of an alert, which differ by kind. */
export function AlertDetails({ details }: Pick<Alert, 'details'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  switch (details.kind) {
    case 'helpRequest':
      return <HelpDetails details={details} />;
    case 'fever':
    case 'symptoms':
      return <HealthDetails details={details} />;
    case 'dormAbsence':
      return <DormDetails details={details} />;
    case 'terminalsOffline':
      return <TerminalDetails details={details} />;
    case 'frozenCardUse':
      return (
        <ListGroup>
          <ListRow
            icon="snow"
            tone="blue"
            title={t('alerts.refusedAttempts', { count: details.attemptCount })}
            subtitle={t('alerts.lastAttempt', { time: formatDateTime(details.lastAttemptAt) })}
          />
        </ListGroup>
      );
    case 'restrictedZone':
      return (
        <ListGroup>
          <ListRow
            icon="walk"
            tone="amber"
            title={t('alerts.detectedAt', { time: formatDateTime(details.detectedAt) })}
          />
        </ListGroup>
      );
  }
}
